from ipaddress import IPv6Address, IPv6Network
from typing import Annotated

from fastapi import Depends, Request

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


async def get_client_id(request: Request) -> str:
    """Identify a client by its IPv4 address or IPv6 prefix, since it controls the whole prefix."""
    host = request.client.host if request.client else ""
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    network = IPv6Network((int(address), IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or network)


ClientId = Annotated[str, Depends(get_client_id)]
