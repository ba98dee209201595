from django.db import models

from seatmate.customers.models import Customer


class ImportSnapshot(models.Model):
    """The last imported values of a tour, customer or booking. It outlives a deleted row."""

    # The kind and the file's identifier, such as "tour:TUS-2809".
    key = models.TextField(primary_key=True)
    # Field name to a digest of its value.
    digests = models.JSONField()
    # Set for data about a person, so that data deletion finds it.
    customer = models.ForeignKey(Customer, models.SET_NULL, null=True, related_name="+")
