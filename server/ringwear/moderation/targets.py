"""How each kind of reportable content is read and removed.

Reading ignores blocks, so that an author cannot escape a report by blocking the reporter. Only
moderators see what is read here.
"""

from collections.abc import Callable, Sequence
from contextlib import suppress
from dataclasses import dataclass
from uuid import UUID

from django.shortcuts import get_object_or_404

from ringwear.accounts.models import User
from ringwear.chat.selectors.conversations import get_reportable_messages
from ringwear.chat.services.messages import remove_message
from ringwear.market.errors.listings import ListingClosedError
from ringwear.market.models.listings import Listing
from ringwear.market.services.listings import withdraw_listing
from ringwear.media.models import Media
from ringwear.moderation.models import ReportTargetType
from ringwear.social.models import Comment, Post
from ringwear.social.services.comments import remove_comment
from ringwear.social.services.posts import remove_post


@dataclass(frozen=True)
class TargetContent:
    author_id: UUID
    text: str
    # The record that a post links or a listing offers.
    title: str = ""
    photos: Sequence[Media] = ()


@dataclass(frozen=True)
class TargetHandler:
    # Takes reporter_id and target_id. Raises Http404 unless the reporter may report the target.
    get_content: Callable[[UUID, UUID], TargetContent]
    # Takes target_id. May raise Http404 if the target no longer exists.
    remove_content: Callable[[UUID], None]


def get_post_content(reporter_id: UUID, post_id: UUID) -> TargetContent:
    post = get_object_or_404(Post, id=post_id, hidden=False)
    return TargetContent(
        author_id=post.author_id,
        text=post.text,
        title=f"{post.record['artist']} · {post.record['title']}" if post.record else "",
        photos=[post.photo] if post.photo else [],
    )


def get_comment_content(reporter_id: UUID, comment_id: UUID) -> TargetContent:
    comment = get_object_or_404(Comment, id=comment_id)
    return TargetContent(author_id=comment.author_id, text=comment.text)


def get_listing_content(reporter_id: UUID, listing_id: UUID) -> TargetContent:
    listing = get_object_or_404(Listing, id=listing_id)
    return TargetContent(
        author_id=listing.seller_id,
        text=listing.condition_notes,
        title=f"{listing.record.artist} · {listing.record.title}",
        photos=listing.photos,
    )


def get_profile_content(reporter_id: UUID, user_id: UUID) -> TargetContent:
    user = get_object_or_404(User, id=user_id, setup_completed=True)
    return TargetContent(
        author_id=user.id, text=user.bio, photos=[user.avatar] if user.avatar else []
    )


def get_message_content(reporter_id: UUID, message_id: UUID) -> TargetContent:
    message = get_object_or_404(get_reportable_messages(reporter_id), id=message_id)
    return TargetContent(author_id=message.author_id, text=message.text)


def remove_listing(listing_id: UUID) -> None:
    """Withdraw a listing. Raises ListingReservedError while an order or a trade holds it."""
    with suppress(ListingClosedError):
        withdraw_listing(listing_id=listing_id)


def clear_profile(user_id: UUID) -> None:
    User.objects.filter(id=user_id).update(bio="", avatar=None)


TARGET_HANDLERS: dict[str, TargetHandler] = {
    ReportTargetType.POST: TargetHandler(get_post_content, remove_post),
    ReportTargetType.COMMENT: TargetHandler(get_comment_content, remove_comment),
    ReportTargetType.LISTING: TargetHandler(get_listing_content, remove_listing),
    ReportTargetType.USER: TargetHandler(get_profile_content, clear_profile),
    ReportTargetType.MESSAGE: TargetHandler(get_message_content, remove_message),
}
