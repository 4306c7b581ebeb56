from celery import shared_task

from privacy.deletion import complete_deletion
from privacy.models import DeletionRequest, DeletionStatus
from privacy.retention import purge_property
from properties.models import Property


@shared_task
def complete_deletion_requests() -> None:
    for request in DeletionRequest.objects.filter(status=DeletionStatus.PENDING):
        complete_deletion(request.id)


@shared_task
def purge_expired_history() -> None:
    for property in Property.objects.all():
        purge_property(property)
