import re
from html import unescape

from tests.factories.accounts import create_session_token


class BackOffice:
    """A browser that holds `user`'s session cookie and sends the CSRF token with each form."""

    def __init__(self, client, user=None):
        self.client = client
        self.user = user
        if user is not None:
            with client.session_transaction("/admin") as session:
                session["token"] = create_session_token(user)

    def get(self, path):
        return self.client.get(path, follow_redirects=True)

    def post(self, path, fields=None, follow_redirects=True):
        data = {"csrf_token": self.get_csrf_token(), **(fields or {})}
        return self.client.post(path, data=data, follow_redirects=follow_redirects)

    def get_revision(self, path):
        """The hidden field with which the edit form at `path` detects a colleague's change."""
        return {
            "revision": re.search(r'name="revision"[^>]* value="(\w+)"', self.get(path).text)[1]
        }

    def get_csrf_token(self):
        return re.search(r'name="csrf_token" value="([^"]+)"', self.get("/admin/sign-in").text)[1]


def get_page_text(response):
    return " ".join(unescape(re.sub(r"<[^>]+>", " ", response.text)).split())
