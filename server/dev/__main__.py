"""`python -m dev`: prepare a stack's database, then run its processes until one exits."""

import os
import signal
import subprocess
import sys

import click

from dev.prepare import prepare_stack
from dev.seed.image_plan import DEMO_RUG_COUNT
from dev.settings import SERVER_DIRECTORY, Stack


@click.command()
@click.option("--name", help="Name of the stack's database and directory.")
@click.option("--port", type=int, help="Port of the API.")
@click.option("--mock-port", type=int, help="Port of the mock servers; SMTP uses the next one.")
@click.option("--rug-count", default=DEMO_RUG_COUNT, help="Rugs to seed; 0 leaves the shop empty.")
@click.option("--reset", is_flag=True, help="Delete the stack's data first.")
@click.option("--reload", is_flag=True, help="Restart the API when its code changes.")
def run_stack(rug_count: int, reset: bool, reload: bool, **stack_options: str | int | None) -> None:
    # Child processes read the same stack from the environment.
    os.environ.update(
        {f"DEV_{name.upper()}": str(value) for name, value in stack_options.items() if value}
    )
    stack = Stack()
    prepare_stack(stack, rug_count, should_reset=reset)
    print_addresses(stack)
    run_processes(build_commands(stack, should_reload=reload))


def build_commands(stack: Stack, *, should_reload: bool) -> list[list[str]]:
    gunicorn = ["gunicorn", "dev.wsgi:app", f"--bind={stack.host}:{stack.port}", "--workers=2"]
    gunicorn += ["--log-level=warning", "--graceful-timeout=2"]
    celery = ["celery", "--quiet", "--app=dev.worker"]
    worker = [*celery, "worker", "--concurrency=1", "--without-mingle", "--without-gossip"]
    mocks = ["dev.mocks", f"--host={stack.host}", f"--port={stack.mock_port}"]
    mocks += [f"--shopify-state={stack.shopify_state_path}"]
    return [
        [*gunicorn, "--reload"] if should_reload else gunicorn,
        [*mocks, f"--smtp-port={stack.smtp_port}", f"--api-url={stack.api_url}"],
        [*worker, "--queues=default", "--hostname=default"],
        [*worker, "--queues=rendering", "--hostname=rendering"],
        [*celery, "beat", f"--schedule={stack.directory / 'schedule'}"],
    ]


def run_processes(commands: list[list[str]]) -> None:
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    prerender_process = start_module(["dev.prerender"])
    processes = [prerender_process, *map(start_module, commands)]
    try:
        process_id, _status = os.wait()
        if process_id == prerender_process.pid:
            process_id, _status = os.wait()
        command = next(process.args for process in processes if process.pid == process_id)
        sys.exit(f"Stopping, because this process exited: {command!r}")
    except KeyboardInterrupt:
        pass
    finally:
        for process in processes:
            process.terminate()
        for process in processes:
            process.wait()


def start_module(command: list[str]) -> subprocess.Popen[bytes]:
    return subprocess.Popen([sys.executable, "-m", *command], cwd=SERVER_DIRECTORY)


def print_addresses(stack: Stack) -> None:
    click.echo(f"API            {stack.api_url}")
    click.echo(f"Back office    {stack.api_url}/admin")
    click.echo(f"Mail and push  {stack.mock_url} (sign-in codes arrive here)")
    click.echo("Test logins    customer@example.com, staff@example.com")


if __name__ == "__main__":
    run_stack()
