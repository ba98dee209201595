from seatmate.core.models import Operator


def get_operator() -> Operator:
    """Return the operator, or an unsaved default until staff have entered one."""
    return Operator.objects.first() or Operator(name="Seatmate")
