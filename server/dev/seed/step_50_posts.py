"""The posts of posts.toml, with their prompts, likes and comments."""

import tomllib
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from io import BytesIO
from pathlib import Path
from random import Random
from uuid import UUID, uuid4

from django.utils import timezone
from PIL import Image, ImageDraw

from dev.fake_discogs.catalog.albums import FEATURED_ALBUMS
from dev.fake_discogs.covers.rendering import render_cover_jpeg
from dev.seed.helpers import (
    get_machine_time_zone,
    upload_image,
)
from ringwear.accounts.models import Role, User
from ringwear.collection.selectors import get_owned_records
from ringwear.notifications.models import Notification
from ringwear.social.models import Comment, Post, Prompt
from ringwear.social.services.comments import create_comment
from ringwear.social.services.likes import like_post
from ringwear.social.services.posts import create_post
from ringwear.social.services.prompts import set_prompt

UNREAD_PERIOD = timedelta(days=1)
# The left edge, top edge and angle of each cover in the photo.
COVER_POSITIONS = [(-20, 230, 9), (560, 210, -8), (250, 60, 2)]


@dataclass
class SeedPost:
    author: str
    age_minutes: int
    like_count: int
    text: str = ""
    record: str = ""
    genre: str = ""
    photo: bool = False
    is_now_playing: bool = False
    prompt_age_days: int | None = None
    # Pairs of handle and text.
    comments: list[list[str]] = field(default_factory=list)


def seed_data(user: User) -> None:
    random = Random("posts")
    content = tomllib.loads(Path(__file__).with_name("posts.toml").read_text("utf-8"))
    today = datetime.now(get_machine_time_zone()).date()
    prompts = [
        set_prompt(date=today - timedelta(days=age_days), text=text)
        for age_days, text in enumerate(content["prompts"])
    ]
    members = User.objects.filter(role=Role.USER).exclude(id=user.id).order_by("handle")
    member_ids = list(members.values_list("id", flat=True))
    for fields in content["posts"]:
        seed_post = SeedPost(**fields)
        post = publish_post(seed_post, prompts)
        liker_ids = [member_id for member_id in member_ids if member_id != post.author_id]
        for liker_id in random.sample(liker_ids, min(seed_post.like_count, len(liker_ids))):
            like_post(user_id=liker_id, post_id=post.id)
        for handle, text in seed_post.comments:
            author_id = User.objects.get(handle=handle).id
            create_comment(author_id=author_id, post_id=post.id, comment_id=uuid4(), text=text)
        backdate_post(post, timedelta(minutes=seed_post.age_minutes))


def publish_post(seed_post: SeedPost, prompts: list[Prompt]) -> Post:
    author_id = User.objects.get(handle=seed_post.author).id
    age_days = seed_post.prompt_age_days
    return create_post(
        author_id=author_id,
        post_id=uuid4(),
        text=seed_post.text,
        photo_id=upload_image(author_id, draw_photo()) if seed_post.photo else None,
        record_id=find_record_id(author_id, seed_post),
        prompt_id=None if age_days is None else prompts[age_days].id,
        is_now_playing=seed_post.is_now_playing,
    )


def find_record_id(owner_id: UUID, seed_post: SeedPost) -> UUID | None:
    records = get_owned_records(owner_id)
    if seed_post.record:
        return records.filter(title=seed_post.record).earliest("release_id").id
    if seed_post.genre:
        return records.filter(genres__contains=[seed_post.genre]).latest("release_id").id
    return None


def draw_photo() -> Image.Image:
    """Return a picture of three sleeves on a wooden table."""
    photo = Image.new("RGB", (1200, 900), "#9A6A42")
    for index, color in enumerate(["#A5744A", "#966640", "#AB7B50", "#8F603B", "#A17047"]):
        board = (-5, index * 180, 1205, (index + 1) * 180)
        ImageDraw.Draw(photo).rectangle(board, fill=color, outline="#6E4729", width=2)
    master_ids = list(FEATURED_ALBUMS)[3:0:-1]
    for master_id, (left, top, angle) in zip(master_ids, COVER_POSITIONS, strict=True):
        cover = Image.open(BytesIO(render_cover_jpeg(master_id, 600))).convert("RGBA")
        cover = cover.rotate(angle, Image.Resampling.BICUBIC, expand=True)
        photo.paste("#4A2F1B", (left + 6, top + 9), cover)
        photo.paste(cover, (left, top), cover)
    return photo


def backdate_post(post: Post, age: timedelta) -> None:
    """Move post back by age, and spread its comments and notifications over the time since."""
    created_at = timezone.now() - age
    Post.objects.filter(id=post.id).update(created_at=created_at)
    comments = Comment.objects.filter(post=post)
    notifications = Notification.objects.filter(target_id=post.id)
    for rows in (comments, notifications):
        row_ids = list(rows.order_by("created_at").values_list("id", flat=True))
        for index, row_id in enumerate(row_ids, start=1):
            rows.filter(id=row_id).update(created_at=created_at + age * index / (2 * len(row_ids)))
    if age > UNREAD_PERIOD:
        notifications.update(read_at=timezone.now())
