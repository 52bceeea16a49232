"""Runs Schemathesis against a disposable server, as a guest, a worker and an editor.

Usage: python -m tests.fuzz_api [ROLE...]. Fails on a 5xx, or a response outside openapi.json.
"""

import json
import subprocess
import sys
from pathlib import Path
from tempfile import TemporaryDirectory

import httpx2

from dev.accounts import EDITOR, WORKER
from dev.settings import OPENAPI_PATH, SERVER_DIRECTORY

ROLE_EMAILS = {"guest": None, "worker": WORKER.email, "editor": EDITOR.email}
EXAMPLES_PER_OPERATION = 25
# These would end the session that the rest of the run needs.
SESSION_ENDING_OPERATIONS = "^(sign_out|sign_out_device|remove_editor|delete_account)$"


def run_schemathesis(url, email):
    header_options = []
    if email:
        response = httpx2.post(f"{url}/dev/sessions", json={"email": email}, trust_env=False)
        header_options = [
            f"--header=Authorization: Bearer {response.json()['token']}",
            f"--exclude-operation-id-regex={SESSION_ENDING_OPERATIONS}",
        ]
    with TemporaryDirectory() as working_directory:
        return subprocess.call(
            [
                # `poetry -C server install` can give the script a shebang relative to server/.
                sys.executable,
                Path(sys.executable).with_name("schemathesis"),
                "run",
                OPENAPI_PATH,
                f"--url={url}",
                "--checks=not_a_server_error,response_schema_conformance",
                "--phases=examples,coverage,fuzzing",
                f"--max-examples={EXAMPLES_PER_OPERATION}",
                "--max-redirects=0",
                "--request-timeout=60",
                "--seed=1",
                "--suppress-health-check=all",
                "--warnings=off",
                *header_options,
            ],
            cwd=working_directory,
        )


def fuzz_as_role(role):
    command = [sys.executable, "-m", "dev", "disposable"]
    with subprocess.Popen(command, cwd=SERVER_DIRECTORY, stdout=subprocess.PIPE) as server:
        try:
            return run_schemathesis(json.loads(server.stdout.readline())["url"], ROLE_EMAILS[role])
        finally:
            server.terminate()


if __name__ == "__main__":
    sys.exit(max(fuzz_as_role(role) for role in sys.argv[1:] or ROLE_EMAILS))
