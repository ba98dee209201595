import tomllib
from pathlib import Path

from django.db import migrations


def create_articles(apps, schema_editor):
    article_model = apps.get_model("help_center", "HelpArticle")
    articles = tomllib.loads(Path(__file__).with_suffix(".toml").read_text("utf-8"))
    article_model.objects.bulk_create(
        article_model(topic=topic, language=language, sort_order=position * 10, **content)
        for position, (topic, translations) in enumerate(articles.items(), start=1)
        for language, content in translations.items()
    )


class Migration(migrations.Migration):
    dependencies = [("help_center", "0001_initial")]

    operations = [migrations.RunPython(create_articles, migrations.RunPython.noop)]
