"""Has one user do everything that leaves a row, with MARKER in every text that they write."""

from io import BytesIO
from uuid import uuid4

from django.core.files.uploadedfile import SimpleUploadedFile
from django.utils import timezone
from PIL import Image

from ringwear.accounts.models import Role
from ringwear.accounts.services.sign_in import send_sign_in_code
from ringwear.accounts.services.users import update_user
from ringwear.accounts.tests.factories import UserFactory, create_client
from ringwear.catalog.services.links import start_link
from ringwear.catalog.tests.factories import ReleaseFactory, link_account
from ringwear.chat.services.messages import send_message
from ringwear.chat.services.rooms import create_room, join_room
from ringwear.chat.services.threads import open_thread
from ringwear.collection.services.gear import create_gear
from ringwear.collection.services.photos import add_record_photo
from ringwear.collection.services.records import create_record
from ringwear.collection.services.spins import create_spin
from ringwear.imports.services.jobs import start_file_import
from ringwear.imports.tests.factories import build_item
from ringwear.market.models.disputes import Dispute
from ringwear.market.models.listings import Listing
from ringwear.market.models.orders import Order
from ringwear.market.services.listings import create_listing
from ringwear.market.services.ratings import create_rating
from ringwear.market.tests import order_steps, trade_steps
from ringwear.market.tests.factories import ListingFactory
from ringwear.media.services import create_media
from ringwear.moderation.models import ReportCase
from ringwear.moderation.services.decisions import decide_case
from ringwear.moderation.services.market import record_and_log_transfer, settle_and_log_dispute
from ringwear.moderation.services.reports import create_report
from ringwear.notifications.services import update_notification_settings
from ringwear.payments.models import Payout
from ringwear.profiles.services.blocks import block_user
from ringwear.social.services.comments import create_comment
from ringwear.social.services.follows import follow_user
from ringwear.social.services.likes import like_post
from ringwear.social.services.posts import create_post
from ringwear.valuations.services.fetch_queue import enqueue_pending_fetches
from ringwear.valuations.services.snapshots import create_snapshots

MARKER = "private_marker"


def create_active_user(gateway, fake_discogs):
    """Return a user with rows in every table, and nothing that blocks their deletion."""
    user = UserFactory(handle="deleted_user", role=Role.MODERATOR)
    other_user = UserFactory()
    moderator = UserFactory(role=Role.MODERATOR)
    set_up_account(user, fake_discogs)
    build_collection(user)
    create_feed_activity(user, other_user)
    create_chat_activity(user, other_user)
    complete_orders(user, other_user, moderator, gateway)
    complete_trades(user, other_user)
    create_reports(user, other_user, moderator)
    block_user(blocker_id=user.id, handle=UserFactory().handle)
    block_user(blocker_id=UserFactory().id, handle=user.handle)
    return user


def upload_photo(user):
    content = BytesIO()
    Image.new("RGB", (8, 8)).save(content, "PNG")
    file = SimpleUploadedFile("photo.png", content.getvalue())
    return create_media(owner_id=user.id, media_id=uuid4(), file=file)


def set_up_account(user, fake_discogs):
    send_sign_in_code(email=user.email, client_ip="127.0.0.1")
    update_user(user_id=user.id, changes={"bio": MARKER, "avatar_id": upload_photo(user).id})
    update_notification_settings(user_id=user.id, changes={"market_email": False})
    link_account(user, fake_discogs, MARKER)
    start_link(user_id=user.id, return_url="ringwear://import")


def add_record(user, **fields):
    record_id = uuid4()
    fields |= {"title": "Blue Hours", "notes": MARKER}
    create_record(owner_id=user.id, record_id=record_id, fields=fields)
    return record_id


def build_collection(user):
    record_id = add_record(user, release_id=ReleaseFactory().id, media_grade="NM")
    add_record_photo(owner_id=user.id, record_id=record_id, media_id=upload_photo(user).id)
    now = timezone.now()
    create_spin(
        owner_id=user.id, spin_id=uuid4(), record_id=record_id, played_at=now, local_date=now.date()
    )
    gear_fields = {"type": "amp", "brand": MARKER, "photo_id": upload_photo(user).id}
    create_gear(owner_id=user.id, gear_id=uuid4(), fields=gear_fields)
    items = [build_item(1, fields={"notes": MARKER})]
    start_file_import(owner_id=user.id, job_id=uuid4(), file_name=MARKER, items=items)
    enqueue_pending_fetches()
    create_snapshots()


def create_feed_activity(user, other_user):
    photo_id = upload_photo(user).id
    own_post = create_post(author_id=user.id, post_id=uuid4(), text=MARKER, photo_id=photo_id)
    other_post = create_post(author_id=other_user.id, post_id=uuid4(), text="Side B first.")
    for actor, post in [(user, other_post), (other_user, own_post)]:
        follow_user(follower_id=actor.id, followee_id=post.author_id)
        like_post(user_id=actor.id, post_id=post.id)
        create_comment(author_id=actor.id, post_id=post.id, comment_id=uuid4(), text=MARKER)


def list_record(user):
    listing_id = uuid4()
    terms = {
        "kind": "both",
        "price": 20,
        "shipping_price": 5,
        "country": "NL",
        "media_grade": "VG+",
        "sleeve_grade": "VG",
        "condition_notes": MARKER,
        "photo_ids": [upload_photo(user).id, upload_photo(user).id],
    }
    create_listing(
        seller_id=user.id, listing_id=listing_id, record_id=add_record(user), terms=terms
    )
    return Listing.objects.get(id=listing_id)


def create_chat_activity(user, other_user):
    room = create_room(id=uuid4(), name="Jazz", topic="Jazz", genres=["Jazz"])
    join_room(room_id=room.id, user_id=user.id)
    send_message(id=uuid4(), conversation_id=room.id, author_id=user.id, text=MARKER)
    for buyer, listing in [(user, ListingFactory()), (other_user, list_record(user))]:
        thread = open_thread(
            listing_id=listing.id, user_id=buyer.id, counterparty_id=listing.seller_id
        )
        for author_id in (buyer.id, listing.seller_id):
            send_message(id=uuid4(), conversation_id=thread.id, author_id=author_id, text=MARKER)


def complete_orders(user, other_user, moderator, gateway):
    """Buy once and sell once. user disputes the purchase, and other_user the sale."""
    own_address = order_steps.ADDRESS | {"name": MARKER, "line1": MARKER}
    purchases = [
        (user, ListingFactory(seller=other_user), own_address, MARKER),
        (other_user, list_record(user), order_steps.ADDRESS, "Side B skips."),
    ]
    for buyer, listing, address, reason in purchases:
        response = order_steps.post_order(create_client(buyer), listing, ship_to=address)
        order = Order.objects.get(id=response.json()["id"])
        order_steps.start_payment(order)
        gateway.pay_latest()
        order_steps.post_action(buyer, order, "payment/refresh")
        order_steps.post_action(order.seller, order, "ship", tracking=MARKER)
        photo_ids = [upload_photo(user).id] if buyer == user else []
        order_steps.post_action(buyer, order, "dispute", reason=reason, photo_ids=photo_ids)
        settle_and_log_dispute(
            dispute_id=Dispute.objects.get(order=order).id,
            moderator_id=moderator.id,
            outcome="completed",
            note=f"The photos by {user.handle} decide it.",
        )
        create_rating(rating_id=uuid4(), rater_id=buyer.id, order_id=order.id, stars=4, text=MARKER)
        record_and_log_transfer(
            payout_id=Payout.objects.get(recipient=order.seller).id,
            moderator_id=moderator.id,
            transfer_reference="SEPA 4410",
        )


def complete_trades(user, other_user):
    """Complete a trade in each role, and leave a proposal open in each."""
    trade_steps.create_proposal(user, message=MARKER)
    trade_steps.create_proposal(other_user, list_record(user), message=MARKER)
    trades = [
        trade_steps.create_accepted_trade(proposer=user, message=MARKER),
        trade_steps.create_accepted_trade(proposer=other_user, listing=list_record(user)),
    ]
    for trade in trades:
        parties = (trade.proposer, trade.receiver)
        for party in parties:
            trade_steps.put_address(party, trade, line1=MARKER)
        for party in parties:
            trade_steps.post_trade_action(party, trade, "ship", tracking=MARKER)
        for party in parties:
            trade_steps.post_trade_action(party, trade, "receive")


def report_profile(reporter, user, reason=MARKER):
    create_report(
        reporter_id=reporter.id,
        target_type="user",
        target_id=user.id,
        category="spam",
        reason=reason,
    )
    return ReportCase.objects.get(target_id=user.id)


def create_reports(user, other_user, moderator):
    """Leave an open and a closed report about user, one by user, and a decision by user."""
    case = report_profile(other_user, user)
    decide_case(moderator_id=moderator.id, case_id=case.id, decision="dismiss")
    report_profile(UserFactory(), user)
    report_profile(user, other_user)
    case = report_profile(other_user, UserFactory(), reason="Sells followers.")
    decide_case(moderator_id=user.id, case_id=case.id, decision="dismiss")
