from collections.abc import Callable
from typing import ParamSpec, TypeVar

from channels.db import DatabaseSyncToAsync

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")


async def run_in_thread(
    function: Callable[Parameters, Result], *args: Parameters.args, **kwargs: Parameters.kwargs
) -> Result:
    """Run blocking database or Redis work. By default Channels gives all sockets one thread."""
    result: Result = await DatabaseSyncToAsync(function, thread_sensitive=False)(*args, **kwargs)
    return result
