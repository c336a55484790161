"""The users and rows that the access table's requests name."""

import uuid
from contextlib import contextmanager
from datetime import timedelta
from functools import cached_property

from django.db import transaction
from django.utils import timezone

from ringwear.accounts.models import Block
from ringwear.accounts.services.sessions import create_session
from ringwear.accounts.tests.factories import UserFactory, create_client
from ringwear.catalog.tests.factories import ReleaseFactory, link_account
from ringwear.catalog.tests.test_links import authorize_link
from ringwear.chat.tests.factories import MessageFactory, create_room_with, create_thread
from ringwear.collection.tests.factories import GearFactory, SpinFactory
from ringwear.imports.models import ImportJob
from ringwear.imports.tests.factories import build_item, import_items
from ringwear.market.tests import order_steps, trade_steps
from ringwear.market.tests.factories import ListingFactory
from ringwear.media.models import Media
from ringwear.media.tests.factories import MediaFactory
from ringwear.media.tests.test_uploads import encode_image, upload_file
from ringwear.moderation.tests.reporting import create_case, post_decision
from ringwear.payments.models import Payout
from ringwear.profiles.tests.test_sign_in import request_code
from ringwear.social.tests.factories import (
    CommentFactory,
    FollowFactory,
    PostFactory,
    PromptFactory,
)
from ringwear.valuations.tests.factories import ValuationFactory


@contextmanager
def roll_back_changes():
    with transaction.atomic():
        yield
        transaction.set_rollback(True)


class Scenario:
    """Four users, and rows of `owner`. Each row is created when a template first names it."""

    def __init__(self, fake_discogs, gateway):
        self.fake_discogs = fake_discogs
        self.gateway = gateway
        self.owner = UserFactory(collection_public=True)
        self.stranger = UserFactory()
        self.blocked = UserFactory()
        self.moderator = UserFactory(role="moderator")
        Block.objects.create(blocker=self.owner, blocked=self.blocked)
        link_account(self.owner, fake_discogs, "collector_250")
        self.new_id = uuid.uuid4()
        self.now = timezone.now()
        self.today = self.now.date()
        self.next_week = self.today + timedelta(weeks=1)

    def __getitem__(self, name):
        return getattr(self, name)

    def render_template(self, template):
        """Return template with each string formatted, also inside lists and dicts."""
        if isinstance(template, dict):
            return {key: self.render_template(value) for key, value in template.items()}
        if isinstance(template, list):
            return [self.render_template(value) for value in template]
        return template.format_map(self) if isinstance(template, str) else template

    def prepare_call(self, call):
        """Create the rows that call needs, and return its URL and body."""
        for name in call.rows:
            getattr(self, name)
        return self.render_template(call.url), self.render_template(call.body)

    def create_headers(self, caller):
        if caller == "anonymous":
            return {}
        return {"Authorization": f"Bearer {create_session(self[caller])['access']}"}

    @cached_property
    def refresh_token(self):
        return create_session(self.owner)["refresh"]

    @cached_property
    def sign_in_code(self):
        return request_code(self.owner.email)

    @cached_property
    def link_consent(self):
        return authorize_link(create_client(self.owner))

    @cached_property
    def photos(self):
        return MediaFactory.create_batch(2, owner=self.owner)

    @cached_property
    def uploaded_photo(self):
        response = upload_file(create_client(self.owner), encode_image())
        return Media.objects.get(id=response.json()["id"])

    @cached_property
    def record(self):
        return trade_steps.create_record(self.owner, release=ReleaseFactory())

    @cached_property
    def record_photo(self):
        photo = self.photos[0]
        create_client(self.owner).post(f"/records/{self.record.id}/photos", {"media_id": photo.id})
        return photo

    @cached_property
    def valuation(self):
        return ValuationFactory(release=self.record.release)

    @cached_property
    def gear(self):
        return GearFactory(owner=self.owner)

    @cached_property
    def spin(self):
        return SpinFactory(owner=self.owner)

    @cached_property
    def import_job(self):
        """A finished import that skipped an extra copy."""
        return ImportJob.objects.get(id=import_items(self.owner, [build_item(1), build_item(2)]))

    @cached_property
    def paused_import_job(self):
        jobs = ImportJob.objects.filter(id=self.import_job.id)
        jobs.update(state="paused", pause_reason="timeout", finished_at=None)
        return jobs.get()

    @cached_property
    def follows(self):
        return [FollowFactory(follower=self.owner), FollowFactory(followee=self.owner)]

    @cached_property
    def prompt(self):
        return PromptFactory()

    @cached_property
    def post(self):
        return PostFactory(author=self.owner)

    @cached_property
    def post_comment(self):
        return CommentFactory(post=self.post)

    @cached_property
    def comment(self):
        return CommentFactory(author=self.owner)

    @cached_property
    def room(self):
        return create_room_with(self.owner)

    @cached_property
    def room_message(self):
        return MessageFactory(conversation=self.room, author=self.owner)

    @cached_property
    def thread(self):
        thread = create_thread(self.listing, UserFactory())
        MessageFactory(conversation=thread, author=self.owner)
        return thread

    @cached_property
    def listing(self):
        return ListingFactory(seller=self.owner)

    @cached_property
    def other_listing(self):
        return ListingFactory()

    @cached_property
    def unpaid_purchase(self):
        return order_steps.create_unpaid_order(buyer=self.owner)

    @cached_property
    def paid_sale(self):
        return order_steps.create_paid_order(self.gateway, seller=self.owner)

    @cached_property
    def shipped_purchase(self):
        return order_steps.create_shipped_order(self.gateway, buyer=self.owner)

    @cached_property
    def completed_sale(self):
        return order_steps.create_completed_order(self.gateway, seller=self.owner)

    @cached_property
    def rating(self):
        body = {"id": uuid.uuid4(), "order_id": self.completed_sale.id, "stars": 5}
        return create_client(self.completed_sale.buyer).post("/ratings", body).json()

    @cached_property
    def dispute(self):
        return order_steps.create_disputed_order(self.gateway, buyer=self.owner).dispute

    @cached_property
    def payout(self):
        return Payout.objects.get(payment__subject_id=self.completed_sale.id)

    @cached_property
    def sent_proposal(self):
        return trade_steps.create_proposal(proposer=self.owner)

    @cached_property
    def received_proposal(self):
        return trade_steps.create_proposal(listing=self.listing)

    @cached_property
    def accepted_trade(self):
        """A trade whose top-up the owner has yet to pay."""
        return trade_steps.create_accepted_trade(proposer=self.owner, **trade_steps.TOP_UP)

    @cached_property
    def ready_trade(self):
        return trade_steps.create_ready_trade(proposer=self.owner)

    @cached_property
    def shipped_trade(self):
        for user in (self.ready_trade.proposer, self.ready_trade.receiver):
            trade_steps.post_shipment(user, self.ready_trade)
        return self.ready_trade

    @cached_property
    def report_case(self):
        return create_case("post", self.post)

    @cached_property
    def decided_case(self):
        post_decision(create_client(self.moderator), self.report_case, "remove")
        return self.report_case

    @cached_property
    def suspended_user(self):
        return UserFactory(suspended_at=self.now)
