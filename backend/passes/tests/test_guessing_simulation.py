"""Simulates 24 hours of PIN guesses on the real rules. `pytest -s` prints the figures."""

import random
from collections import Counter
from datetime import timedelta
from functools import cache
from itertools import cycle
from uuid import uuid4

import pytest
from django.utils import timezone

from passes.codes import is_trivial_pin
from passes.creation import MAX_LIVE_PINS_PER_UNIT
from passes.entries import submit_entry
from passes.models import Pass
from passes.tests.helpers import get_relative_time
from testing import factories

KEYPAD_COUNT = 4


@cache
def list_possible_pins():
    return [pin for pin in map("{:06}".format, range(10**6)) if not is_trivial_pin(pin)]


def create_full_units(building, keypads, pins):
    """Gives each unit the most live PINs that it may have, which is a guesser's best case."""
    memberships = [
        factories.create_membership(factories.create_unit(building, str(index)), entrances=keypads)
        for index in range(len(pins) // MAX_LIVE_PINS_PER_UNIT)
    ]
    passes = Pass.objects.bulk_create(
        Pass(
            property=building,
            tenancy=membership.tenancy,
            membership=membership,
            kind="pin",
            code=pin,
            guest_token=pin,
            valid_from=get_relative_time(days=-1),
            valid_to=get_relative_time(days=2),
        )
        for pin, membership in zip(pins, cycle(memberships))
    )
    link = Pass.entrances.through
    link.objects.bulk_create(
        link(pass_id=pin_pass.id, entrance=entrance) for pin_pass in passes for entrance in keypads
    )
    return memberships[0].tenancy.unit


def simulate_guessing_day(keypads, unit, guesses, time_machine):
    """Guesses without delay, during pauses too, and sends `unit` only when it is required."""
    end, answered_counts = get_relative_time(days=1), Counter()
    for keypad, code in zip(cycle(keypads), guesses):
        if timezone.now() >= end:
            return answered_counts
        outcome, mode = submit_entry(keypad, uuid4().hex, kind="pin", code=code), "without_unit"
        if outcome.message_key == "pin_unit_required":
            outcome = submit_entry(keypad, uuid4().hex, kind="pin", code=code, unit_id=unit.id)
            mode = "with_unit"
        if outcome.message_key == "pin_entry_paused":
            time_machine.shift(timedelta(seconds=max(1, outcome.retry_after_seconds - 1)))
        else:
            answered_counts[mode] += 1
    pytest.fail("The keypads answered every guess before the day ended.")


@pytest.mark.parametrize(("pin_count", "expected_count_without_unit"), [(300, 16), (3000, 1)])
def test_one_day_of_guessing_succeeds_under_one_percent(
    building, time_machine, pin_count, expected_count_without_unit
):
    time_machine.move_to(get_relative_time(), tick=False)
    generator, possible_pins = random.Random(pin_count), list_possible_pins()
    keypads = [
        factories.create_entrance(building, f"Door {index}") for index in range(KEYPAD_COUNT)
    ]
    unit = create_full_units(building, keypads, generator.sample(possible_pins, pin_count))

    counts = simulate_guessing_day(
        keypads, unit, generator.sample(possible_pins, 1000), time_machine
    )

    # The sum of the answered guesses' probabilities bounds the probability of any success.
    match_count = counts["without_unit"] * pin_count + counts["with_unit"] * MAX_LIVE_PINS_PER_UNIT
    probability = match_count / len(possible_pins)
    print(f"{pin_count} of {len(possible_pins)} PINs: {dict(counts)}, {probability:.3%}")
    assert counts["without_unit"] == expected_count_without_unit
    assert probability < 0.01
