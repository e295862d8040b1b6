from flask import Blueprint, Response, render_template, request
from flask.typing import ResponseReturnValue
from flask_limiter import RateLimitExceeded
from marshmallow import ValidationError

from footing.accounts.deletion import request_deletion
from footing.accounts.schemas import DeletionRequestSchema
from footing.integrations import get_current_time
from footing.rate_limits import (
    get_retry_headers,
    limit_code_requests,
    limit_credential_attempts,
    limit_network_attempts,
)
from footing.task_queue import enqueue_after_commit
from footing.verification_codes.models import CodePurpose
from footing.verification_codes.schemas import CodeRequestSchema, CodeSubmissionSchema
from footing.verification_codes.service import redeem_code
from footing.verification_codes.tasks import send_code

CONTENT_SECURITY_POLICY = (
    "default-src 'none'; style-src 'self'; img-src 'self'; form-action 'self'; base-uri 'none';"
    " frame-ancestors 'none'"
)

blueprint = Blueprint("pages", __name__, template_folder="templates", static_folder="static")


class DeletionFormSchema(CodeSubmissionSchema, DeletionRequestSchema):
    """The fields `email`, `code` and `confirmation`."""


@blueprint.get("/privacy")
def show_privacy_policy() -> str:
    return render_template("privacy.html")


@blueprint.get("/terms")
def show_terms() -> str:
    return render_template("terms.html")


@blueprint.get("/delete-account")
def show_deletion_form() -> str:
    return render_template("deletion_request.html")


@blueprint.post("/delete-account")
@limit_code_requests
def request_deletion_code() -> ResponseReturnValue:
    try:
        form = CodeRequestSchema().load(request.form)
    except ValidationError as error:
        return render_template("deletion_request.html", errors=error.messages), 422
    enqueue_after_commit(send_code, form["email"], CodePurpose.ACCOUNT_DELETION)
    return render_template("deletion_confirmation.html")


@blueprint.post("/delete-account/confirm")
@limit_network_attempts
@limit_credential_attempts
def confirm_deletion() -> ResponseReturnValue:
    try:
        form = DeletionFormSchema().load(request.form)
    except ValidationError as error:
        return render_template("deletion_confirmation.html", errors=error.messages), 422
    now = get_current_time()
    user = redeem_code(form["email"], CodePurpose.ACCOUNT_DELETION, form["code"], now)
    if user is None:
        return render_template("deletion_confirmation.html", errors={"code"}), 422
    request_deletion(user, now)
    return render_template("deletion_complete.html")


@blueprint.errorhandler(RateLimitExceeded)
def show_rate_limit_error(_error: RateLimitExceeded) -> ResponseReturnValue:
    return render_template("rate_limited.html"), 429, get_retry_headers()


@blueprint.after_request
def add_page_headers(response: Response) -> Response:
    response.headers["Content-Security-Policy"] = CONTENT_SECURITY_POLICY
    response.headers["Referrer-Policy"] = "no-referrer"
    return response
