"""Routes that expose the fake mailer and the fake file storage on the dev server."""

from io import BytesIO

from flask import Blueprint, Response, abort, jsonify, request, send_file

from dev.fakes.file_storage import FakeFileStorage
from dev.fakes.mailer import FakeMailer
from footing.integrations import get_integrations

fakes_blueprint = Blueprint("fakes", __name__, url_prefix="/dev")


@fakes_blueprint.get("/mail")
def list_messages() -> Response:
    mailer = get_integrations().mailer
    assert isinstance(mailer, FakeMailer)
    recipient = request.args.get("to")
    return jsonify(mailer.find_messages(recipient) if recipient else mailer.messages)


@fakes_blueprint.get("/files/<path:key>")
def download_file(key: str) -> Response:
    file_storage = get_integrations().file_storage
    assert isinstance(file_storage, FakeFileStorage)
    if key not in file_storage.files:
        abort(404)
    return send_file(
        BytesIO(file_storage.files[key]), as_attachment=True, download_name=request.args["fileName"]
    )
