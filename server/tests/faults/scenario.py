"""Gifts through two production workers while processes, connections and responses are lost."""

import asyncio
import json
import random
from collections import Counter
from contextlib import AsyncExitStack, ExitStack, suppress
from dataclasses import dataclass

import psutil
import psycopg
from sqlalchemy import make_url
from websockets.asyncio.client import connect
from websockets.exceptions import ConnectionClosed

from benchmarks.servers import HOST, SECRET_KEY, run_server
from dev.databases import create_temporary_database
from nods.audit.checks import find_mismatches
from nods.settings import Settings
from tests.faults.clients import (
    Outcomes,
    build_random_gift,
    create_http_client,
    create_population,
    post_with_retries,
    send_gift,
)
from tests.faults.proxy import FaultProxy

WORKER_COUNT = 2
HTTP_DROP_RATE = 0.02
DATABASE_DROP_RATE = 0.001
OUTAGE_SECONDS = 1
POLL_INTERVAL_SECONDS = 0.05
# The longest time without progress before the run fails.
RECOVERY_TIMEOUT_SECONDS = 120
# uvicorn waits this long to replace a worker that was killed during a health check. On a busy
# machine, its default of 5 s would also restart workers that are only starting.
HEALTH_CHECK_TIMEOUT_SECONDS = 15


@dataclass(frozen=True)
class FaultReport:
    metrics: dict[str, int]
    failures: list[str]


async def wait_until(is_satisfied):
    async with asyncio.timeout(RECOVERY_TIMEOUT_SECONDS):
        while not is_satisfied():  # noqa: ASYNC110  The condition is in another process.
            await asyncio.sleep(POLL_INTERVAL_SECONDS)


def list_serving_workers(server):
    """Return the children of uvicorn's supervisor that have connected to the database."""
    workers = []
    for child in psutil.Process(server.process_id).children():
        with suppress(psutil.NoSuchProcess):
            if any(connection.raddr for connection in child.net_connections("tcp")):
                workers.append(child)
    return workers


class FaultRun:
    def __init__(self, server, population, http_proxy, database_proxy, seed):
        self.server = server
        self.population = population
        self.http_proxy = http_proxy
        self.database_proxy = database_proxy
        self.generator = random.Random(seed)
        self.outcomes = Outcomes()
        self.fault_counts = Counter()

    async def wait_for_all_workers(self):
        await wait_until(lambda: len(list_serving_workers(self.server)) == WORKER_COUNT)

    async def wait_for_completed_gifts(self, gift_count):
        await wait_until(lambda: self.outcomes.completed_count >= gift_count)

    async def kill_worker(self):
        await wait_until(lambda: list_serving_workers(self.server))
        for worker in list_serving_workers(self.server)[:1]:
            worker.kill()
            self.fault_counts["killed_workers"] += 1

    async def cut_database_connections(self):
        self.database_proxy.cut_connections()

    async def interrupt_database(self):
        self.database_proxy.is_refusing = True
        self.database_proxy.cut_connections()
        await asyncio.sleep(OUTAGE_SECONDS)
        self.database_proxy.is_refusing = False
        self.fault_counts["database_outages"] += 1

    async def inject_faults(self, gift_count, fault_count):
        """Space the faults by progress, so that a fast machine gets as many as a slow one."""
        faults = [self.cut_database_connections, self.kill_worker, self.interrupt_database]
        self.http_proxy.response_drop_rate = HTTP_DROP_RATE
        self.database_proxy.response_drop_rate = DATABASE_DROP_RATE
        for index in range(fault_count):
            await self.wait_for_completed_gifts(gift_count * (index + 1) // (fault_count + 1))
            await faults[index % len(faults)]()
        await self.wait_for_completed_gifts(gift_count)
        self.http_proxy.response_drop_rate = self.database_proxy.response_drop_rate = 0

    async def run_client(self, user_id, gift_count):
        token = self.population.tokens_by_user_id[user_id]
        gifts = [
            build_random_gift(self.population, user_id, self.generator) for _ in range(gift_count)
        ]
        async with create_http_client(f"http://{HOST}:{self.http_proxy.port}", token) as client:
            for gift in gifts:
                await send_gift(client, gift, self.outcomes)

    async def send_gifts_under_faults(self, gift_count, fault_count):
        user_ids = list(self.population.tokens_by_user_id)
        async with asyncio.TaskGroup() as tasks:
            for index, user_id in enumerate(user_ids):
                client_gift_count = len(range(index, gift_count, len(user_ids)))
                tasks.create_task(self.run_client(user_id, client_gift_count))
            tasks.create_task(self.inject_faults(gift_count, fault_count))

    async def wait_for_recovery(self):
        """Return once both workers run again and a write reaches a socket as a live event."""
        await self.wait_for_all_workers()
        token = next(iter(self.population.tokens_by_user_id.values()))
        async with asyncio.timeout(RECOVERY_TIMEOUT_SECONDS):
            while True:
                # A pooled connection that was cut fails once, and the client then reconnects.
                with suppress(ConnectionClosed):
                    return await self.receive_live_event(token)

    async def receive_live_event(self, token):
        async with (
            create_http_client(self.server.url, token) as client,
            connect(f"ws://{HOST}:{self.server.port}/events", proxy=None) as websocket,
        ):
            await websocket.send(json.dumps({"token": token}))
            await websocket.recv()
            body = {"groupId": self.population.group_ids[0]}
            await post_with_retries(client, "/invites", body, Counter())
            while json.loads(await websocket.recv())["type"] != "group_changed":
                pass

    def collect_metrics(self):
        return {
            "acknowledged_gifts": len(self.outcomes.references_by_reason),
            "rejected_gifts": len(self.outcomes.rejected_reasons),
            **self.fault_counts,
            "cut_database_connections": self.database_proxy.cut_connection_count,
            "dropped_database_responses": self.database_proxy.dropped_response_count,
            "dropped_http_responses": self.http_proxy.dropped_response_count,
            **{f"retries_{cause}": count for cause, count in self.outcomes.retry_counts.items()},
        }


def find_failures(database_url, outcomes):
    with psycopg.connect(database_url) as connection:
        stored_gifts = set(connection.execute("SELECT reason, ref FROM gifts"))
    acknowledged_gifts = set(outcomes.references_by_reason.items())
    return [
        *(f"Missing gift: {gift}" for gift in acknowledged_gifts - stored_gifts),
        *(f"Unacknowledged gift: {gift}" for gift in stored_gifts - acknowledged_gifts),
        *(f"Unexpected response: {response}" for response in outcomes.unexpected_responses),
        *(f"Audit mismatch: {mismatch}" for mismatch in find_mismatches(database_url)),
    ]


def build_setting_values(database_url):
    return {
        "database_url": database_url,
        "secret_key": SECRET_KEY,
        "public_url": "https://nods.example",
        "smtp_host": HOST,
        "mail_from": "hello@nods.example",
    }


def build_server_environment(database_url, proxy_port):
    proxied_url = make_url(database_url).set(host=HOST, port=proxy_port)
    values = build_setting_values(proxied_url.render_as_string(hide_password=False))
    values["uvicorn_timeout_worker_healthcheck"] = str(HEALTH_CHECK_TIMEOUT_SECONDS)
    return {name.upper(): value for name, value in values.items()}


async def run_on_database(database_url, *, client_count, gift_count, fault_count, seed):
    settings = Settings(**build_setting_values(database_url))
    population = await create_population(settings, client_count)
    url = make_url(database_url)
    async with AsyncExitStack() as stack:
        database_proxy = FaultProxy(url.host, url.port or 5432, seed=seed)
        await stack.enter_async_context(database_proxy.serve())

        # The server starts and stops in a thread, because this event loop runs its database proxy.
        server_stack = ExitStack()
        stack.push_async_callback(asyncio.to_thread, server_stack.close)
        environment = build_server_environment(database_url, database_proxy.port)
        server = await asyncio.to_thread(
            server_stack.enter_context,
            run_server("nods.main:app", environment=environment, worker_count=WORKER_COUNT),
        )
        http_proxy = FaultProxy(HOST, server.port, seed=seed)
        await stack.enter_async_context(http_proxy.serve())

        run = FaultRun(server, population, http_proxy, database_proxy, seed)
        await run.wait_for_all_workers()
        await run.send_gifts_under_faults(gift_count, fault_count)
        await run.wait_for_recovery()
    return FaultReport(run.collect_metrics(), find_failures(database_url, run.outcomes))


def run_fault_scenario(**options):
    """Run on a new database, which is dropped afterwards. Takes run_on_database's options."""
    with create_temporary_database("nods_faults") as database_url:
        return asyncio.run(run_on_database(database_url, **options))
