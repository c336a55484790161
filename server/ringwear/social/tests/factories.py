from datetime import date, timedelta

import factory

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
