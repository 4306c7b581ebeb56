import logging

from redis import Redis


def test_readiness_is_ok_with_both_servers(client):
    assert client.get("/readyz").status_code == 200


def test_readiness_fails_without_redis(client, monkeypatch, tmp_path):
    unreachable_redis = Redis.from_url(f"unix://{tmp_path}/missing.sock")
    monkeypatch.setattr("common.health.get_redis", lambda: unreachable_redis)

    assert client.get("/readyz").status_code == 503


def test_request_log_has_route_and_no_token(anonymous, caplog):
    with caplog.at_level(logging.INFO):
        anonymous.get("/snapshots/secret-token")

    [record] = [record for record in caplog.records if record.name == "lintel.request"]
    assert record.route == "api/v1/snapshots/<str:token>"
    assert "secret-token" not in str(vars(record))


def test_proxy_request_id_is_returned(client):
    response = client.get("/healthz", headers={"X-Request-ID": "a" * 32})

    assert response["X-Request-ID"] == "a" * 32


def test_pages_have_content_security_policy(client):
    assert "default-src 'self'" in client.get("/invite/")["Content-Security-Policy"]


def test_log_output_omits_task_arguments_and_request_urls():
    [handler] = [handler for handler in logging.root.handlers if handler.name == "stderr"]
    record = logging.makeLogRecord({"data": {"args": "secret"}, "request": "/p/secret"})

    handler.filter(record)

    assert "secret" not in handler.format(record)


def test_api_responses_are_not_cached(holder):
    assert holder.get("/me")["Cache-Control"] == "no-store"
