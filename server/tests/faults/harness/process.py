import os
import signal
import subprocess

from dev.settings import SERVER_DIRECTORY
from tests.faults.harness.waiting import wait_until


class ManagedProcess:
    """A command in its own process group, so that killing it also kills its children."""

    def __init__(self, command, environment, log_path, is_ready):
        self.log_path = log_path
        self._command = command
        self._environment = {**os.environ, **environment}
        self._is_ready = is_ready
        self._process = None

    def start(self):
        """Start the process unless it is running, and wait until it is ready."""
        self.spawn()
        wait_until(self._check_readiness, f"{self._command} is ready")

    def spawn(self):
        if self._process is not None:
            return
        with self.log_path.open("ab") as log_file:
            self._process = subprocess.Popen(
                self._command,
                cwd=SERVER_DIRECTORY,
                env=self._environment,
                stdout=log_file,
                stderr=subprocess.STDOUT,
                start_new_session=True,
            )

    def kill(self):
        process, self._process = self._process, None
        if process is not None and process.poll() is None:
            os.killpg(process.pid, signal.SIGKILL)
            process.wait()

    def _check_readiness(self):
        assert self._process.poll() is None, self.log_path.read_text()
        return self._is_ready()
