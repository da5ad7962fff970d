from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.faults.harness.cluster import Cluster
from tests.support.shopper import Shopper

MAX_CONCURRENT_REQUESTS = 50


@pytest.fixture(scope="package")
def package_cluster(session_app, settings, tmp_path_factory):
    with session_app.app_context():
        cluster = Cluster(settings, tmp_path_factory.mktemp("cluster"))
    yield cluster
    cluster.stop()


@pytest.fixture
def cluster(app, mocks, package_cluster):
    """Running processes. Whatever a test stops is started again for the next one."""
    package_cluster.start()
    yield package_cluster
    mocks.shop.sender.url = None
    mocks.faults.clear()
    package_cluster.scheduler.kill()
    package_cluster.start()
    package_cluster.wait_until_idle()


@pytest.fixture
def remote_shopper(cluster, mocks):
    return Shopper(cluster.client, mocks.shop)


@pytest.fixture
def webhook_delivery(cluster, mocks):
    """Make the mock store post its webhooks to the API, retrying as Shopify does."""
    mocks.shop.sender.url = f"{cluster.api_url}/webhooks/shopify"


@pytest.fixture
def executor():
    with ThreadPoolExecutor(MAX_CONCURRENT_REQUESTS) as executor:
        yield executor
