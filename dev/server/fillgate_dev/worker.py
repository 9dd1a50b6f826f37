"""`python -m fillgate_dev.worker`"""

from arq.cli import cli as arq_cli
from redis import Redis, RedisError

from fillgate.core.settings import Settings

CONNECT_TIMEOUT_SECONDS = 2


def run_worker() -> None:
    """Run the product's worker. Without Redis, return normally so that the other processes keep running."""
    try:
        with Redis.from_url(
            str(Settings.read_environment().redis_url), socket_timeout=CONNECT_TIMEOUT_SECONDS
        ) as redis:
            redis.ping()
    except RedisError:
        print("Cannot use Redis at REDIS_URL: running without mail and live updates.")
        return
    arq_cli(["fillgate.worker.WorkerSettings"])


if __name__ == "__main__":
    run_worker()
