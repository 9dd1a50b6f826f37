import secrets

from tests.support.mail import get_body


async def test_invitation_explains_sign_in_in_text_and_html(invite_user, mail_server):
    await invite_user()

    await mail_server.deliver_due_mails()

    [message] = mail_server.messages
    assert (message["From"], mail_server.recipients) == ("Fillgate <fillgate@example.com>", ["ada@example.com"])
    assert "Email me a code" in get_body(message)
    assert "Email me a code" in get_body(message, "html")


async def test_name_stays_text_in_both_parts(invite_user, mail_server):
    await invite_user(name="<b>Adé</b> & {{ code }}")

    await mail_server.deliver_due_mails()

    [message] = mail_server.messages
    assert "<b>Adé</b> & {{ code }}" in get_body(message)
    assert "&lt;b&gt;Adé&lt;/b&gt; &amp; {{ code }}" in get_body(message, "html")


async def test_internationalised_domain_is_sent_in_ascii(invite_user, mail_server):
    await invite_user(email="ada@bücher.example.com")

    await mail_server.deliver_due_mails()

    assert mail_server.recipients == ["ada@xn--bcher-kva.example.com"]


async def test_code_is_in_the_html_part_and_not_in_the_subject(anonymous_client, factory, mail_server):
    code = await mail_server.request_code(anonymous_client, (await factory.create_user()).email)

    [message] = mail_server.messages
    assert code in get_body(message, "html")
    assert code not in message["Subject"]


async def test_invited_user_reaches_password_sign_in(invite_user, anonymous_client, mail_server):
    email, password = "ada@example.com", secrets.token_urlsafe()
    await invite_user(email="Ada@Example.com")
    await mail_server.deliver_due_mails()
    code = await mail_server.request_code(anonymous_client, email)
    token = (await anonymous_client.post("/auth/code/verify", json={"email": email, "code": code})).json()["token"]
    headers = {"Authorization": f"Bearer {token}"}
    await anonymous_client.put("/me/password", json={"newPassword": password}, headers=headers)

    response = await anonymous_client.post("/auth/login", json={"email": email, "password": password})

    assert response.json()["user"]["role"] == "filler"
