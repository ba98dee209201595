from django.db import models

from seatmate.sync.models import SyncedRecord
from seatmate.trips.models import Tour

MAX_ITEM_COUNT = 200
MAX_LABEL_LENGTH = 80


class ChecklistTemplate(models.Model):
    name = models.CharField(max_length=100, unique=True)

    def __str__(self) -> str:
        return self.name


class TemplateItem(models.Model):
    template = models.ForeignKey(ChecklistTemplate, models.CASCADE, related_name="items")
    category = models.CharField(max_length=MAX_LABEL_LENGTH)
    label = models.CharField(max_length=MAX_LABEL_LENGTH)

    class Meta:
        ordering = ["id"]

    def __str__(self) -> str:
        return self.label


class TemplateAssignment(models.Model):
    tour = models.OneToOneField(Tour, models.CASCADE, related_name="checklist_assignment")
    template = models.ForeignKey(ChecklistTemplate, models.PROTECT, related_name="assignments")

    class Meta:
        verbose_name = "packing checklist"

    def __str__(self) -> str:
        return "Packing checklist"


class ChecklistItem(SyncedRecord):
    category = models.CharField(max_length=MAX_LABEL_LENGTH)
    label = models.CharField(max_length=MAX_LABEL_LENGTH)
    checked = models.BooleanField(default=False)
    sort_order = models.PositiveIntegerField(default=0)
    # The origin of a copy is known by both values, because staff can rename or recreate it.
    template_item = models.ForeignKey(TemplateItem, models.SET_NULL, null=True, related_name="+")
    template_label = models.CharField(max_length=MAX_LABEL_LENGTH, blank=True)

    class Meta:
        ordering = ["sort_order", "id"]

    @property
    def is_from_template(self) -> bool:
        return bool(self.template_label)
