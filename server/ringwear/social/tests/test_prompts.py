import pytest

from ringwear.social.errors import PromptAnsweredError
from ringwear.social.prompt_rotation import ROTATION
from ringwear.social.services.prompts import clear_prompt, get_prompt_calendar, set_prompt
from ringwear.social.tests.factories import PostFactory, PromptFactory, get_date


def fetch_daily_prompt(client, day_offset=0):
    return client.get("/prompts/daily", {"date": get_date(day_offset)}).json()


def test_rotation_gives_each_local_date_its_own_prompt(client):
    texts = {fetch_daily_prompt(client, day_offset)["text"] for day_offset in (-1, 0, 1)}

    assert len(texts & set(ROTATION)) == 3


def test_custom_text_replaces_the_rotation_under_the_same_id(client):
    rotation_prompt = fetch_daily_prompt(client)

    set_prompt(date=get_date(), text="Mono or stereo?")

    assert fetch_daily_prompt(client) == {**rotation_prompt, "text": "Mono or stereo?"}


@pytest.mark.parametrize("day_offset", [-2, 2])
def test_date_that_is_current_in_no_time_zone_is_refused(client, day_offset):
    assert fetch_daily_prompt(client, day_offset)["code"] == "prompt_date_out_of_range"


def test_answer_count_omits_hidden_answers(client):
    prompt = PromptFactory()
    PostFactory(prompt=prompt)
    PostFactory(prompt=prompt, hidden=True)

    assert client.get(f"/prompts/{prompt.id}").json()["answer_count"] == 1


def test_future_prompt_is_not_found(client):
    assert client.get(f"/prompts/{PromptFactory(date=get_date(2)).id}").status_code == 404


def test_cleared_prompt_returns_to_the_rotation(db):
    set_prompt(date=get_date(), text="Mono or stereo?")

    prompt = clear_prompt(date=get_date())

    assert prompt.text in ROTATION
    assert not prompt.is_custom


def test_answered_prompt_keeps_its_text(db):
    PostFactory(prompt=PromptFactory(date=get_date()))

    with pytest.raises(PromptAnsweredError):
        set_prompt(date=get_date(), text="Mono or stereo?")


def test_calendar_fills_unset_dates_from_the_rotation(db):
    PostFactory(prompt=set_prompt(date=get_date(1), text="Mono or stereo?"))

    calendar = get_prompt_calendar(start_date=get_date(), day_count=3)

    assert [(prompt.date, prompt.text in ROTATION, prompt.answer_count) for prompt in calendar] == [
        (get_date(0), True, 0),
        (get_date(1), False, 1),
        (get_date(2), True, 0),
    ]
