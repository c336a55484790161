import pytest
from django.utils import timezone

from ringwear.accounts.models import Block
from ringwear.accounts.selectors import get_visible_users
from ringwear.accounts.tests.factories import UserFactory

pytestmark = pytest.mark.django_db


def test_block_hides_both_users_from_each_other():
    blocker, blocked = UserFactory.create_batch(2)
    Block.objects.create(blocker=blocker, blocked=blocked)

    assert list(get_visible_users(blocker.id)) == [blocker]
    assert list(get_visible_users(blocked.id)) == [blocked]


def test_suspended_user_is_visible_only_to_themselves(user):
    suspended_user = UserFactory(suspended_at=timezone.now())

    assert suspended_user not in get_visible_users(user.id)
    assert suspended_user in get_visible_users(suspended_user.id)


def test_user_in_setup_is_not_visible(user):
    UserFactory(setup_completed=False)

    assert list(get_visible_users(user.id)) == [user]


def test_hidden_users_are_excluded_without_loading_their_ids(user, django_assert_num_queries):
    suspended_user = UserFactory(suspended_at=timezone.now())

    with django_assert_num_queries(1) as queries:
        list(get_visible_users(user.id))

    assert suspended_user.id.hex not in queries[0]["sql"]
