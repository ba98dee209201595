{% extends "admin/base_site.html" %}

{% block content %}
  <p class="instructions">
    Each file name must contain its booking number, such as voucher-BW-28101.pdf. A document of the
    same type and title is replaced. Up to 1,000 files and 250 MB at once, and 20 MB a file.
  </p>
  <form method="post" enctype="multipart/form-data">
    {% csrf_token %}
    {% for field in form %}{% include "unfold/helpers/field.html" %}{% endfor %}
    <div class="button-row"><button>Upload</button></div>
  </form>
  {% include "back_office/text_list.html" with heading="Not attached" lines=report.errors is_urgent=True %}
  {% include "back_office/text_list.html" with heading="Attached" lines=report.attached %}
{% endblock %}
