"""A report queue with every kind of target, a suspended account and scheduled prompts."""

from datetime import timedelta
from uuid import UUID, uuid4

from django.utils import timezone

from dev.seed.helpers import (
    get_moderator,
)
from ringwear.accounts.models import User
from ringwear.chat.models import Room
from ringwear.chat.services.messages import send_message
from ringwear.chat.services.rooms import join_room
from ringwear.market.models.listings import Listing, ListingState
from ringwear.moderation.models import Report, ReportCase, ReportDecision
from ringwear.moderation.services.decisions import decide_case
from ringwear.moderation.services.prompts import schedule_prompt
from ringwear.moderation.services.reports import create_report
from ringwear.social.models import Post
from ringwear.social.services.comments import create_comment

PROMPTS_BY_DAY_OFFSET = {
    3: "Show us the record that a shop owner talked you into.",
    6: "Which sleeve in your collection has the best ring wear?",
}


def seed_data(user: User) -> None:
    moderator = get_moderator()
    seed_decided_cases(moderator)
    seed_spam_cases()
    seed_conversation_cases()
    seed_listing_case(user)
    for day_offset, text in PROMPTS_BY_DAY_OFFSET.items():
        date = timezone.now().date() + timedelta(days=day_offset)
        schedule_prompt(moderator_id=moderator.id, date=date, text=text)


def seed_decided_cases(moderator: User) -> None:
    seller = create_user("promo_wax_24", "Cheapest sealed originals. Pay by gift card.")
    case = open_case("user", seller.id, 50, [("greta_mono", "fraud", "")])
    decide_case(moderator_id=moderator.id, case_id=case.id, decision=ReportDecision.SUSPEND)

    post = Post.objects.create(
        author=User.objects.get(handle="otto_motorik"),
        text="Unpopular opinion: the reissue sounds better than my original.",
        created_at=timezone.now() - timedelta(days=2),
    )
    case = open_case("post", post.id, 40, [("jonah_fuzz", "other", "This is simply wrong.")])
    decide_case(moderator_id=moderator.id, case_id=case.id, decision=ReportDecision.DISMISS)


def seed_spam_cases() -> None:
    spammer = create_user("grail_deals", "Every grail in stock. Message me off the app to order.")
    post = Post.objects.create(
        author=spammer,
        text="FIRST PRESSINGS 90% OFF, today only! Skip the fees and pay me by bank transfer.",
        created_at=timezone.now() - timedelta(hours=10),
    )
    reports = [
        ("theo_digs", "fraud", "Asked me to pay outside the app."),
        ("ines_45", "spam", ""),
        ("sam_deadwax", "spam", "Same text as an account from last week."),
    ]
    open_case("post", post.id, 9, reports)
    open_case("user", spammer.id, 1, [("priya_presses", "fraud", "")])


def seed_conversation_cases() -> None:
    author = create_user("mono_or_nothing", "Original mono pressings only.")
    post = Post.objects.create(
        author=User.objects.get(handle="new_to_wax"),
        text="Six records in, and I finally worked out the anti-skate dial.",
        created_at=timezone.now() - timedelta(hours=8),
    )
    comment = create_comment(
        author_id=author.id,
        post_id=post.id,
        comment_id=uuid4(),
        text="People like you shouldn't be allowed near a turntable.",
    )
    reports = [("new_to_wax", "abuse", "Third comment like this."), ("amara_grooves", "abuse", "")]
    open_case("comment", comment.id, 6, reports)

    room = Room.objects.order_by("member_count", "name")[0]
    join_room(room_id=room.id, user_id=author.id)
    message = send_message(
        id=uuid4(),
        conversation_id=room.id,
        author_id=author.id,
        text="Nobody in here has ears. Sell your records and go back to streaming.",
    )
    open_case("message", message.id, 3, [("kenji_kissa", "abuse", "")])


def seed_listing_case(user: User) -> None:
    listings = Listing.objects.filter(state=ListingState.ACTIVE).exclude(seller=user)
    if listing := listings.exclude(seller__handle="greta_mono").order_by("created_at").first():
        reason = "The label in the second photo belongs to a later reissue."
        open_case("listing", listing.id, 4, [("greta_mono", "fraud", reason)])


def create_user(handle: str, bio: str) -> User:
    return User.objects.create(
        email=f"{handle}@example.com",
        handle=handle,
        bio=bio,
        genres=["Classical", "Pop", "Rock"],
        setup_completed=True,
    )


def open_case(
    target_type: str, target_id: UUID, age_hours: int, reports: list[tuple[str, str, str]]
) -> ReportCase:
    """Report a target. reports holds each reporter's handle, category and reason."""
    opened_at = timezone.now() - timedelta(hours=age_hours)
    for index, (handle, category, reason) in enumerate(reports):
        report, _ = create_report(
            reporter_id=User.objects.get(handle=handle).id,
            target_type=target_type,
            target_id=target_id,
            category=category,
            reason=reason,
        )
        Report.objects.filter(id=report.id).update(created_at=opened_at + timedelta(hours=index))
    cases = ReportCase.objects.filter(target_type=target_type, target_id=target_id)
    cases.update(created_at=opened_at)
    return cases.get()
