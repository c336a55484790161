from datetime import date, timedelta

import factory
from django.utils import timezone

from ringwear.accounts.models import Block
from ringwear.accounts.tests.factories import UserFactory
from ringwear.social.models import Comment, Follow, Post, Prompt


class FollowFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Follow

    follower = factory.SubFactory(UserFactory)
    followee = factory.SubFactory(UserFactory)


class PromptFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Prompt

    date = factory.Sequence(lambda index: date(2020, 1, 1) + timedelta(days=index))
    text = "Which record did you buy for the cover alone?"


class PostFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Post

    author = factory.SubFactory(UserFactory)
    text = "Side B on a rainy Sunday."


class CommentFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Comment

    post = factory.SubFactory(PostFactory)
    author = factory.SubFactory(UserFactory)
    text = "That pressing sounds wonderful."


def create_block(user, other_user, *, is_user_blocker):
    blocker, blocked = (user, other_user) if is_user_blocker else (other_user, user)
    Block.objects.create(blocker=blocker, blocked=blocked)


def get_date(day_offset=0):
    return timezone.now().date() + timedelta(days=day_offset)
