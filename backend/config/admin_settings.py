"""Appearance of the staff admin."""

from django.templatetags.static import static

UNFOLD = {
    "SITE_TITLE": "Seatmate",
    "SITE_HEADER": "Seatmate",
    "SITE_SUBHEADER": "Back office",
    "SITE_ICON": lambda request: static("core/icon.png"),
    "SITE_FAVICONS": [{"rel": "icon", "href": lambda request: static("core/icon.png")}],
    "STYLES": [lambda request: static("core/admin.css")],
    "SITE_URL": None,
    "DASHBOARD_CALLBACK": "seatmate.back_office.home.add_work_queues",
    "LOGIN": {"form": "seatmate.back_office.forms.ThrottledLoginForm"},
    "SIDEBAR": {"navigation": "seatmate.back_office.navigation.build_navigation"},
    "BORDER_RADIUS": "10px",
    "COLORS": {
        "primary": {
            "50": "#f0f8f4",
            "100": "#e0f1e8",
            "200": "#b8e3cf",
            "300": "#82d3b1",
            "400": "#5ccb9f",
            "500": "#44c391",
            "600": "#0a8058",
            "700": "#0a6f4d",
            "800": "#0b593f",
            "900": "#163528",
            "950": "#062419",
        }
    },
}
