from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import orjson

from footing.exports import tables
from footing.exports.csv_files import encode_csv
from footing.sync.records import read_changed_records
from footing.users.models import User
from footing.users.schemas import UserSchema

ROW_GENERATORS_BY_FILE_NAME = {
    "check-ins.csv": tables.generate_check_in_rows,
    "wins.csv": tables.generate_win_rows,
    "habits.csv": tables.generate_habit_rows,
    "lessons.csv": tables.generate_lesson_rows,
    "reports.csv": tables.generate_report_rows,
    "answers.csv": tables.generate_answer_rows,
}


def create_archive(user: User) -> bytes:
    """Return a ZIP archive with the user's exact records as JSON, and readable tables as CSV."""
    records = {"user": UserSchema().dump(user), **read_changed_records(user.id, since_version=0)}
    del records["deletedWinIds"]
    output = BytesIO()
    with ZipFile(output, "w", ZIP_DEFLATED) as archive:
        archive.writestr("footing.json", orjson.dumps(records))
        for file_name, generate_rows in ROW_GENERATORS_BY_FILE_NAME.items():
            archive.writestr(file_name, encode_csv(generate_rows(user)))
    return output.getvalue()
