"""The steps of docs/deployment.md, on the production entry points."""

import os
import re
import shutil
import subprocess
import sys

import pytest
from sqlalchemy import make_url

from dev.settings import build_environment
from dev.storage import create_database, drop_database
from tests.factories.catalog import create_rug, create_variant
from tests.factories.images import create_image
from tests.faults.harness.cluster import Cluster, copy_release
from tests.faults.harness.waiting import wait_until
from tests.support.shopper import build_item


@pytest.fixture
def empty_settings(settings, tmp_path):
    """Settings for an empty database and media directory."""
    url = make_url(settings.database_url)
    changes = {
        "database_url": url.set(database=f"{url.database}_copy").render_as_string(False),
        "media_directory": tmp_path / "media",
    }
    empty_settings = settings.model_copy(update=changes)
    create_database(empty_settings)
    yield empty_settings
    drop_database(empty_settings)


@pytest.fixture
def restored_cluster(app, empty_settings, tmp_path):
    cluster = Cluster(empty_settings, tmp_path)
    yield cluster
    cluster.stop()


def copy_through_backup(source, target, archive_path):
    subprocess.run(["pg_dump", "-Fc", "--file", archive_path, source.database_url], check=True)
    subprocess.run(
        ["pg_restore", "--no-owner", "--dbname", target.database_url, archive_path], check=True
    )
    shutil.copytree(source.media_directory / "originals", target.media_directory / "originals")


def test_release_without_dev_directory_migrates_an_empty_database(empty_settings, tmp_path):
    copy_release(tmp_path)

    result = subprocess.run(
        [sys.executable, "-m", "flask", "--app", "kargha.worker", "db", "upgrade"],
        cwd=tmp_path,
        env={**os.environ, **build_environment(empty_settings)},
        capture_output=True,
        text=True,
    )

    assert result.returncode == 0, result.stderr


def test_two_api_processes_and_a_worker_sign_a_customer_in(cluster, mocks):
    email = "smoke@example.com"
    cluster.client.post("/auth/code", json={"email": email})
    wait_until(lambda: mocks.inbox.list_messages(email), "the code has arrived")
    code = re.search(r"\d{6}", mocks.inbox.list_messages(email)[0].subject)[0]

    response = cluster.client.post("/auth/verify", json={"email": email, "code": code})

    assert response.json()["user"]["email"] == email


def test_restored_backup_is_a_working_shop(
    settings, empty_settings, restored_cluster, shopper, tmp_path
):
    rug = create_rug(image_key=create_image())
    order = shopper.buy_variant(create_variant())

    copy_through_backup(settings, empty_settings, tmp_path / "backup.dump")
    restored_cluster.start()

    shopper.client = restored_cluster.client
    image_url = shopper.client.get(f"/rugs/{rug.slug}").json()["imageUrl"]
    assert shopper.client.get(image_url).status_code == 200
    assert shopper.fetch_order(order)["status"] == "paid"
    assert shopper.post_checkout([build_item(rug.variants[0])]).status_code == 200
