"""The Celery application, its periodic schedule and transactional enqueueing."""

from datetime import timedelta
from functools import partial
from typing import Any, ParamSpec

from celery import Celery, Task
from celery.schedules import crontab
from flask import Flask, current_app

from footing.database import db, run_after_commit

BROKER_TIMEOUT_SECONDS = 2
EVERY_HOUR = crontab(minute=0)
SCHEDULES_BY_TASK_NAME = {
    "refresh_subscriptions": timedelta(minutes=5),
    "purge_deleted_accounts": EVERY_HOUR,
    "delete_expired_exports": EVERY_HOUR,
    "delete_expired_codes": EVERY_HOUR,
    "delete_expired_sessions": EVERY_HOUR,
}

Parameters = ParamSpec("Parameters")


def init_task_queue(app: Flask) -> None:
    """Create the Celery application. Without REDIS_URL, a task runs in the calling process."""

    class TransactionalTask(Task):  # type: ignore[type-arg]
        """Runs in its own application context, and commits unless it raises."""

        def __call__(self, *args: Any, **kwargs: Any) -> None:
            with app.app_context():
                self.run(*args, **kwargs)
                db.session.commit()

    celery = Celery(app.name, task_cls=TransactionalTask)
    celery.conf.update(
        broker_url=app.config["REDIS_URL"] or "memory://localhost",
        task_always_eager=not app.config["REDIS_URL"],
        task_ignore_result=True,
        # Every task is safe to repeat, so one that a worker crash interrupts is delivered again.
        task_acks_late=True,
        task_time_limit=300,
        # A request must not wait for an unreachable broker.
        task_publish_retry=False,
        broker_transport_options={
            "global_keyprefix": f"{app.config['REDIS_KEY_PREFIX']}:",
            "max_retries": 0,
            "socket_connect_timeout": BROKER_TIMEOUT_SECONDS,
            "socket_timeout": BROKER_TIMEOUT_SECONDS,
        },
        broker_connection_max_retries=None,
        # No route imports these modules, which contain only periodic work.
        imports=["footing.accounts.tasks", "footing.auth.tasks", "footing.membership.tasks"],
        beat_schedule={
            name: {"task": name, "schedule": schedule}
            for name, schedule in SCHEDULES_BY_TASK_NAME.items()
        },
    )
    app.extensions["celery"] = celery


def enqueue_after_commit(
    task: "Task[Parameters, None]", *args: Parameters.args, **kwargs: Parameters.kwargs
) -> None:
    """Send `task` to the queue once the current transaction has committed."""
    celery: Celery = current_app.extensions["celery"]
    run_after_commit(partial(celery.tasks[task.name].delay, *args, **kwargs))
