"""The host and ports of the development services."""

import os
import socket

LOOPBACK_HOST = "127.0.0.1"
# TEST-NET-1 (RFC 5737): outside every local network, so the default route is selected.
ROUTE_SELECTION_ADDRESS = ("192.0.2.1", 9)


def find_lan_address() -> str:
    """Return the local address of the default route, or loopback when there is none.

    Connecting a UDP socket only selects a route; no packet is sent.
    """
    with socket.socket(socket.AF_INET, socket.SOCK_DGRAM) as udp_socket:
        try:
            udp_socket.connect(ROUTE_SELECTION_ADDRESS)
        except OSError:
            return LOOPBACK_HOST
        return str(udp_socket.getsockname()[0])


DEV_HOST = os.environ.get("DEV_HOST") or find_lan_address()
DEV_PORT_OFFSET = int(os.environ.get("DEV_PORT_OFFSET") or 0)

API_PORT = 8000 + DEV_PORT_OFFSET
FAKE_SERVICES_PORT = 8001 + DEV_PORT_OFFSET
SMTP_PORT = 8025 + DEV_PORT_OFFSET
METRO_PORT = 8081 + DEV_PORT_OFFSET

# A phone needs the LAN interface; with a loopback DEV_HOST nothing is exposed to the network.
BIND_HOST = LOOPBACK_HOST if DEV_HOST in {LOOPBACK_HOST, "localhost"} else "0.0.0.0"

API_URL = f"http://{DEV_HOST}:{API_PORT}"
FAKE_SERVICES_URL = f"http://{DEV_HOST}:{FAKE_SERVICES_PORT}"
