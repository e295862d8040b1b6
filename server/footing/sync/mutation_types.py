"""The registry of mutation types. A new type needs a schema, a handler and an entry here."""

from collections.abc import Callable
from typing import NamedTuple

from footing.check_ins.schemas import CheckInCreateMutationSchema, CheckInUpdateMutationSchema
from footing.check_ins.service import create_check_in, update_check_in
from footing.habits.schemas import HabitCompleteMutationSchema, HabitSaveMutationSchema
from footing.habits.service import complete_habit, save_habit
from footing.path.progress import finish_lesson
from footing.path.schemas import LessonFinishMutationSchema
from footing.sync.mutation import BaseMutationSchema
from footing.wins.schemas import (
    WinCreateMutationSchema,
    WinDeleteMutationSchema,
    WinUpdateMutationSchema,
)
from footing.wins.service import create_manual_win, delete_manual_win, update_manual_win


class MutationType(NamedTuple):
    """`handler` takes a MutationContext, then the schema's own fields as keyword arguments.

    It rejects a mutation by raising ApiError, and must do so before it changes a record, because
    the mutations of a request share one transaction without savepoints.
    """

    schema: BaseMutationSchema
    handler: Callable[..., None]


MUTATION_TYPES = {
    "checkIn.create": MutationType(CheckInCreateMutationSchema(), create_check_in),
    "checkIn.update": MutationType(CheckInUpdateMutationSchema(), update_check_in),
    "lesson.finish": MutationType(LessonFinishMutationSchema(), finish_lesson),
    "habit.save": MutationType(HabitSaveMutationSchema(), save_habit),
    "habit.complete": MutationType(HabitCompleteMutationSchema(), complete_habit),
    "win.create": MutationType(WinCreateMutationSchema(), create_manual_win),
    "win.update": MutationType(WinUpdateMutationSchema(), update_manual_win),
    "win.delete": MutationType(WinDeleteMutationSchema(), delete_manual_win),
}
