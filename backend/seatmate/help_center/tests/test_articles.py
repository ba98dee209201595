from seatmate.help_center.models import HelpArticle


def test_fresh_database_has_each_topic_in_both_languages(api_client):
    topics = set(HelpArticle.Topic.values) - {"other"}

    articles = api_client.get("/api/v1/help").json()

    assert {(article["topic"], article["language"]) for article in articles} == {
        (topic, language) for topic in topics for language in ("en", "de")
    }
