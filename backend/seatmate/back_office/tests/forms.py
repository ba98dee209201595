def read_admin_form(client, path):
    """Return the values that a browser would submit for the unchanged admin page at `path`."""
    context = client.get(path).context
    forms = [context["adminform"].form]
    for inline in context["inline_admin_formsets"]:
        forms += [inline.formset.management_form, *inline.formset.forms]
    fields = [
        field for form in forms for field in form if not field.field.widget.needs_multipart_form
    ]
    values = {field.html_name: field.value() for field in fields if field.value() is not None}
    return {**values, "_version": context["row_version"]}


def submit_admin_form(client, path, changes):
    response = client.post(path, {**read_admin_form(client, path), **changes})
    assert response.status_code == 302, response.context and response.context["errors"]
