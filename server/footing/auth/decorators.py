"""View decorators that require a bearer token. Place one directly below the route decorator."""

from functools import wraps

from flask import g, request

from footing.api.blueprint import Blueprint, View
from footing.api.openapi import BEARER_SCHEME_NAME
from footing.auth.authentication import AuthenticatedSession, authenticate_token, record_session_use
from footing.integrations import get_current_time
from footing.users.models import User


def require_session(view: View) -> View:
    return _wrap_view(view, should_lock_user=False)


def require_session_and_lock_user(view: View) -> View:
    """Authenticate, and lock the user's row in the same query, for a view that writes."""
    return _wrap_view(view, should_lock_user=True)


def get_current_session() -> AuthenticatedSession:
    session: AuthenticatedSession = g.authenticated_session
    return session


def get_current_user() -> User:
    return get_current_session().user


def _wrap_view(view: View, *, should_lock_user: bool) -> View:
    @wraps(view)
    def call_authenticated_view(**arguments: object) -> object:
        if request.method != "GET":
            # Buffer the body first, so that a slow upload holds no connection and no lock.
            request.get_data()
        now = get_current_time()
        session = authenticate_token(_get_bearer_token(), now, should_lock_user=should_lock_user)
        g.authenticated_session = session
        response = view(**arguments)
        # Writing the session row last keeps one lock order (user, then session) in all requests.
        record_session_use(session, now)
        return response

    return Blueprint.doc(security=[{BEARER_SCHEME_NAME: []}])(call_authenticated_view)


def _get_bearer_token() -> str:
    scheme, _, token = request.headers.get("Authorization", "").partition(" ")
    return token if scheme.lower() == "bearer" else ""
