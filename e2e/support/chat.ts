import { expect, type Page, type WebSocketRoute } from '@playwright/test';

import { getData } from './api';
import { createListing } from './listings';
import type { TestUser } from './users';

const LONG_PRESS_MS = 700;

export async function findRoom(user: TestUser, name: string) {
  const { results } = await getData(user.api.GET('/rooms', { params: { query: { limit: 200 } } }));
  const room = results.find((each) => each.name === name);
  if (!room) throw new Error(`No room is named ${name}.`);
  return room;
}

/** Lists a record for `seller`, and starts `buyer`'s thread about it. */
export async function createThread(buyer: TestUser, seller: TestUser) {
  const body = { listing_id: (await createListing(seller)).id, counterparty_id: seller.account.id };
  return getData(buyer.api.POST('/threads', { body }));
}

export function getBubble(page: Page, text: string) {
  return page.getByRole('button', { name: text });
}

export async function sendMessage(page: Page, text: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

export async function sendConfirmedMessage(page: Page, text: string): Promise<void> {
  await sendMessage(page, text);
  await expect(getBubble(page, text)).toBeVisible();
}

export async function openMessageMenu(page: Page, text: string): Promise<void> {
  await getBubble(page, text).click({ delay: LONG_PRESS_MS });
}

/** Sits between a page and the chat socket, where it can drop the connection or lose messages. */
export class SocketProxy {
  isLosingMessages = false;

  private isDown = false;
  private sockets: WebSocketRoute[] = [];

  /** Call it before the page loads the app. */
  async attach(page: Page): Promise<void> {
    await page.routeWebSocket(/\/chat$/, (socket) => {
      if (this.isDown) return socket.close();
      const server = socket.connectToServer();
      socket.onMessage((frame) => {
        const isMessage = JSON.parse(String(frame)).type === 'message';
        if (!(isMessage && this.isLosingMessages)) server.send(frame);
      });
      this.sockets = [socket, server];
    });
  }

  async drop(): Promise<void> {
    this.isDown = true;
    await Promise.all(this.sockets.map((socket) => socket.close()));
  }

  restore(): void {
    this.isDown = false;
  }
}
