def test_invitation_page_links_to_app_with_encoded_address(client):
    response = client.get("/invite/", {"email": '"><script>@example.com'})

    assert 'href="lintel://invite?email=%22%3E%3Cscript%3E%40example.com"' in response.text


def test_invitation_page_uses_browser_language(client):
    response = client.get("/invite/", headers={"Accept-Language": "es-MX,es;q=0.9"})

    assert "Abrir Lintel" in response.text


def test_apple_association_names_app_and_invite_path(client, settings):
    settings.APPLE_TEAM_ID = "TEAM1"

    [details] = client.get("/.well-known/apple-app-site-association").json()["applinks"]["details"]

    assert details == {"appIDs": ["TEAM1.app.lintel.mobile"], "components": [{"/": "/invite/*"}]}


def test_android_asset_links_name_signing_certificates(client, settings):
    settings.ANDROID_CERTIFICATE_FINGERPRINTS = ["AA:BB"]

    [statement] = client.get("/.well-known/assetlinks.json").json()

    assert statement["target"]["sha256_cert_fingerprints"] == ["AA:BB"]
