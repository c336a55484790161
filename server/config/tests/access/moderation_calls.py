from config.tests.access.operations import Call, allow_moderator, allow_signed_in

MODERATION_CALLS = {
    "create_report": Call(
        "/reports",
        allow_signed_in(201)._replace(owner=400),
        {"target_type": "post", "target_id": "{post.id}", "reason": "Advertising"},
    ),
    "list_report_cases": Call("/moderation/cases", allow_moderator(), rows=["report_case"]),
    "decide_report_case": Call(
        "/moderation/cases/{report_case.id}/decision", allow_moderator(204), {"decision": "remove"}
    ),
    "list_moderation_actions": Call(
        "/moderation/actions", allow_moderator(), rows=["decided_case"]
    ),
    "list_suspensions": Call("/moderation/suspensions", allow_moderator(), rows=["suspended_user"]),
    "lift_suspension": Call("/moderation/suspensions/{suspended_user.id}", allow_moderator(204)),
    "list_open_disputes": Call("/moderation/disputes", allow_moderator(), rows=["dispute"]),
    "settle_dispute": Call(
        "/moderation/disputes/{dispute.id}/settle", allow_moderator(), {"outcome": "refunded"}
    ),
    "list_due_payouts": Call("/moderation/payouts", allow_moderator(), rows=["payout"]),
    "record_payout_transfer": Call(
        "/moderation/payouts/{payout.id}/transfer",
        allow_moderator(),
        {"transfer_reference": "TR-1042"},
    ),
    "list_calendar_prompts": Call("/moderation/prompts?date={today}", allow_moderator()),
    "get_calendar_prompt": Call("/moderation/prompts/{next_week}", allow_moderator()),
    "set_calendar_prompt": Call(
        "/moderation/prompts/{next_week}", allow_moderator(204), {"text": "Your first record?"}
    ),
    "clear_calendar_prompt": Call("/moderation/prompts/{next_week}", allow_moderator(204)),
    "create_room": Call(
        "/moderation/rooms",
        allow_moderator(201),
        {"id": "{new_id}", "name": "Dub", "topic": "Echo and bass."},
    ),
}
