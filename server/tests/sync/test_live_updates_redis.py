import os
from threading import Event

import pytest
from redis import Redis
from redis.client import PubSub

from tests.concurrency import TIMEOUT_SECONDS
from tests.factories import create_config, log_in, open_app
from tests.ports import find_unused_port


@pytest.fixture
def config(database_url, redis_url):
    return create_config(database_url, REDIS_URL=redis_url)


def test_channel_name_starts_with_key_prefix(database_url, integrations):
    redis_url = f"redis://127.0.0.1:{find_unused_port()}"
    config = create_config(database_url, REDIS_URL=redis_url, REDIS_KEY_PREFIX="staging")

    with open_app(config, integrations) as app:
        assert app.extensions["socketio"].server.manager.channel == "staging:live-updates"


@pytest.mark.skipif(not os.environ.get("REDIS_URL"), reason="REDIS_URL is not set")
class TestReachableRedis:
    @pytest.fixture
    def redis_url(self):
        return os.environ["REDIS_URL"]

    @pytest.fixture
    def subscription_event(self, monkeypatch):
        """An event that is set when the server, after its first connection, has subscribed."""
        event = Event()
        listen = PubSub.listen

        def set_event_and_listen(pubsub):
            event.set()
            return listen(pubsub)

        monkeypatch.setattr(PubSub, "listen", set_event_and_listen)
        return event

    def test_event_reaches_socket_of_another_server(
        self, config, integrations, client, connect_socket, subscription_event
    ):
        socket = connect_socket(client.token)
        assert subscription_event.wait(TIMEOUT_SECONDS)

        with open_app(config, integrations) as other_app:
            other_client = log_in(other_app, client.email)
            changes = other_client.push_mutations(other_client.build_mutation("checkIn.create"))

        assert socket.receive(TIMEOUT_SECONDS)[1] == {"cursor": changes["cursor"]}


class TestUnreachableRedis:
    @pytest.fixture
    def redis_url(self):
        return f"redis://127.0.0.1:{find_unused_port()}"

    def test_login_and_sync_succeed(self, app, client):
        assert log_in(app, client.email).send_mutation("checkIn.create") == "applied"

    def test_response_does_not_wait_for_publish(self, client, monkeypatch):
        response_event, publish_end_event = Event(), Event()

        def block_publish(*arguments):
            response_event.wait(TIMEOUT_SECONDS)
            publish_end_event.set()

        monkeypatch.setattr(Redis, "publish", block_publish)

        client.send_mutation("checkIn.create")

        assert not publish_end_event.is_set()
        response_event.set()
        assert publish_end_event.wait(TIMEOUT_SECONDS)
