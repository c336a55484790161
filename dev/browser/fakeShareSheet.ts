import type { ShareSheet } from '@/services/device/shareSheet';

function download(fileName: string, href: string): void {
  Object.assign(document.createElement('a'), { download: fileName, href }).click();
}

async function fetchDataUrl(url: string): Promise<string> {
  const blob = await (await fetch(url, { cache: 'force-cache' })).blob();
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** Metro forbids caching of its fonts, so they are kept here for sharing offline. */
const fontDataUrls = new Map<string, string>();

async function getSelfContainedRule(rule: CSSRule): Promise<string> {
  const fontUrl = rule instanceof CSSFontFaceRule && /url\("(.+?)"\)/.exec(rule.cssText)?.[1];
  if (!fontUrl) return rule.cssText;
  const dataUrl = fontDataUrls.get(fontUrl) ?? (await fetchDataUrl(fontUrl));
  fontDataUrls.set(fontUrl, dataUrl);
  return rule.cssText.replace(fontUrl, dataUrl);
}

/** Returns a copy of `element` that includes the page's styles, fonts and images. */
async function createSelfContainedCopy(element: HTMLElement): Promise<HTMLElement> {
  const copy = element.cloneNode(true) as HTMLElement;
  for (const image of copy.querySelectorAll('img')) {
    image.loading = 'eager';
    image.src = await fetchDataUrl(image.src);
  }
  const rules = [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules]);
  const textContent = (await Promise.all(rules.map(getSelfContainedRule))).join('\n');
  copy.append(Object.assign(document.createElement('style'), { textContent }));
  return copy;
}

/**
 * Has the browser draw `element` inside an SVG image. The browser build of view-shot would drop
 * blur, object-fit and ellipses, all of which a phone captures.
 */
async function capturePng(element: HTMLElement, size: { width: number; height: number }) {
  const markup = new XMLSerializer().serializeToString(await createSelfContainedCopy(element));
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size.width}" height="${size.height}"
    viewBox="0 0 ${element.offsetWidth} ${element.offsetHeight}">
    <foreignObject width="100%" height="100%">${markup}</foreignObject></svg>`;
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  await image.decode();
  const canvas = Object.assign(document.createElement('canvas'), size);
  canvas.getContext('2d')?.drawImage(image, 0, 0);
  return canvas.toDataURL('image/png');
}

/** Downloads what a phone would share. */
export const fakeShareSheet: ShareSheet = {
  async shareView(view, size) {
    download('ringwear.png', await capturePng(view as unknown as HTMLElement, size));
  },
  async shareCsv(fileName, content) {
    download(fileName, URL.createObjectURL(new Blob([content.slice()], { type: 'text/csv' })));
  },
};
