import os
import signal
import subprocess

from tests.faults.harness.waiting import wait_until


class ManagedProcess:
    """A command in its own process group, so that killing it also kills its children."""

    def __init__(self, command, environment, log_path, is_ready):
        """The command runs in the directory of `log_path`."""
        self._log_path = log_path
        self._command = command
        self._environment = {**os.environ, **environment}
        self._is_ready = is_ready
        self._process = None

    def start(self):
        """Start the process unless it is running, and wait until it is ready."""
        if self._process is None:
            self._spawn_process()
        wait_until(self._check_readiness, f"{self._command} is ready")

    def _spawn_process(self):
        with self._log_path.open("ab") as log_file:
            self._process = subprocess.Popen(
                self._command,
                cwd=self._log_path.parent,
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
        assert self._process.poll() is None, self._log_path.read_text()
        return self._is_ready()
