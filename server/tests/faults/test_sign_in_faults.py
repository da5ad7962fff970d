from tests.factories.accounts import create_customer
from tests.faults.harness.waiting import wait_for_email
from tests.support.sign_in import post_code, post_code_request, read_latest_code


def test_code_requested_while_redis_is_down_arrives_afterwards(cluster, mocks):
    customer = create_customer()
    cluster.redis.kill()
    assert post_code_request(cluster.client, customer.email).status_code == 204
    cluster.redis.start()

    cluster.enqueue_task("accounts.enqueue_unsent_codes")

    wait_for_email(mocks, customer)
    code = read_latest_code(mocks, customer.email)
    assert post_code(cluster.client, code, customer.email).status_code == 200
