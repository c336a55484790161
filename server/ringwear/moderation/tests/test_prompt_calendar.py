import pytest

from ringwear.social.prompt_rotation import get_rotation_text
from ringwear.social.tests.factories import PostFactory, PromptFactory, get_date


def put_prompt(client, date, text="Best B-side?"):
    return client.put(f"/moderation/prompts/{date}", {"text": text}, format="json")


def test_calendar_shows_a_set_prompt_beside_the_rotation(moderator_client):
    put_prompt(moderator_client, get_date(1))

    today, tomorrow, *_ = moderator_client.get(f"/moderation/prompts?date={get_date()}").data[
        "results"
    ]

    assert (today["text"], today["is_custom"]) == (get_rotation_text(get_date()), False)
    assert (tomorrow["text"], tomorrow["is_custom"]) == ("Best B-side?", True)
    assert tomorrow["rotation_text"] == get_rotation_text(get_date(1))


def test_calendar_pages_end_after_a_year(moderator_client):
    first_page = moderator_client.get(f"/moderation/prompts?date={get_date(330)}").data
    last_page = moderator_client.get(f"/moderation/prompts?date={first_page['next_cursor']}").data

    dates = [prompt["date"] for prompt in first_page["results"] + last_page["results"]]
    assert dates == [str(get_date(day_offset)) for day_offset in range(330, 366)]
    assert last_page["next_cursor"] is None


def test_clearing_returns_the_date_to_the_rotation(moderator_client):
    path = f"/moderation/prompts/{get_date(3)}"
    put_prompt(moderator_client, get_date(3))

    moderator_client.delete(path)

    assert moderator_client.get(path).data["text"] == get_rotation_text(get_date(3))


def test_setting_and_clearing_are_logged(moderator_client):
    put_prompt(moderator_client, get_date(3))
    moderator_client.delete(f"/moderation/prompts/{get_date(3)}")

    actions = moderator_client.get("/moderation/actions").data["results"]

    assert [action["kind"] for action in actions] == ["prompt_cleared", "prompt_set"]


def test_logged_summary_spells_out_the_date(moderator_client):
    date = get_date(3)
    put_prompt(moderator_client, date)

    (action,) = moderator_client.get("/moderation/actions").data["results"]

    assert action["summary"] == f"{date.day} {date:%b %Y} · Best B-side?"


def test_answered_prompt_cannot_change(moderator_client):
    PostFactory(prompt=PromptFactory(date=get_date()))

    assert put_prompt(moderator_client, get_date()).data["code"] == "prompt_answered"


@pytest.mark.parametrize("date", ["2020-01-01", "9999-12-31", "tomorrow"])
def test_date_outside_the_calendar_is_refused(moderator_client, date):
    assert list(put_prompt(moderator_client, date).data["fields"]) == ["date"]


@pytest.mark.parametrize("text", [" ", "x" * 201])
def test_blank_or_long_text_is_refused(moderator_client, text):
    assert list(put_prompt(moderator_client, get_date(), text).data["fields"]) == ["text"]
