import re

from django import template
from django.utils.html import format_html

register = template.Library()


def format_link(url: str, text: str) -> str:
    return format_html('<a class="link" href="{}">{}</a>', url, text)


@register.filter("phone_link")
def format_phone_link(phone: str) -> str:
    dialled_number = re.sub(r"\(0\)|[^\d+]", "", phone)
    return format_link(f"tel:{dialled_number}", phone) if phone else "No number"
