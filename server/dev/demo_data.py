"""Fictional people, groups and reasons for the development database."""

from dataclasses import dataclass
from typing import Literal

DISPLAY_NAMES = {
    "ann": "Ann Reyes",
    "bo": "Bo Lindqvist",
    "priya": "Priya Shah",
    "marco": "Marco Ortiz",
    "jun": "Jun Kobayashi",
    "tess": "Tess Adeyemi",
    "maya": "Maya Abara",
    "tom": "Tom Okafor",
    "zoe": "Zoë Laurent",
    "idris": "Idris Bello",
    "hana": "Hana Novák",
    "luca": "Luca Ferri",
    "noor": "Noor Haddad",
    "ewan": "Ewan Reid",
    "carla": "Carla Mendes",
    "ravi": "Ravi Malhotra",
    "finn": "Finn Gallagher",
    "grace": "Grace Whitlock",
    "kofi": "Kofi Mensah",
    "lena": "Lena Vogel",
    "oscar": "Óscar Ibáñez",
    "rosa": "Rosa Quinn",
    "sami": "Sami Virtanen",
    "tomasz": "Tom Wójcik",
    "yara": "Yara Nasser",
}


def get_email(username: str) -> str:
    return f"{username}@example.com"


@dataclass(frozen=True)
class DemoGroup:
    """`usernames` is space-separated, from the creator down to the least active member."""

    name: str
    leaderboard_on: bool
    usernames: str
    gifts_per_weekday: tuple[int, ...]
    reasons: list[str]


@dataclass(frozen=True)
class DemoGift:
    group_name: str
    from_username: str
    to_username: str
    amount: int
    reason: str
    minutes_ago: int


@dataclass(frozen=True)
class DemoRequest:
    group_name: str
    from_username: str
    to_username: str
    amount: int
    reason: str
    days_ago: int
    state: Literal["open", "paid", "declined"]


@dataclass(frozen=True)
class DemoInvite:
    """An invite without `email` is a reusable link."""

    group_name: str
    inviter_username: str
    email: str | None
    days_ago: int


HARBOUR_CAFE = DemoGroup(
    name="Harbour Café",
    leaderboard_on=True,
    usernames="ann priya marco bo jun tess maya tom zoe idris hana luca noor ewan",
    gifts_per_weekday=(3, 2, 3, 3, 4, 3, 1),
    reasons=[
        "Opened up at six when my train was cancelled. #saved-the-day",
        "Took over the till so I could finally eat lunch. #kindness",
        "Calmed down table nine without breaking a sweat.",
        "Your cardamom buns sold out by ten. Again!",
        "Spotted the nut allergy on that order before it went out. #saved-the-day",
        "Swapped Saturdays with me at a day’s notice. #teamwork",
        "Showed me how to pour a rosetta. Mine looks like a leek, but still.",
        "Carried the whole milk delivery in through the rain.",
        "Remembered Mrs Doyle’s order and her dog’s name. #regulars",
        "Left the kitchen spotless for the morning crew. #teamwork",
        "The new chalkboard is gorgeous. People keep photographing it.",
        "Ran to the shop for oat milk in the middle of the rush. #saved-the-day",
        "Made the new starter feel at home from minute one. #kindness",
        "Unblocked the dishwasher. Nobody should have to see what you saw.",
        "Handled a coach party of thirty with a smile. #teamwork",
        "Counted the stock with me after closing.",
        "Best playlist we’ve had all month 🎶",
        "Walked a lost phone all the way to the ferry. #kindness",
        "Sorted the rota so that everyone got a weekend off. #teamwork",
        "Noticed I was having a rough day and made me a tea. #kindness",
        "Got the card reader working again with a queue out of the door. #saved-the-day",
        "That soup recipe is staying on the menu.",
        "Brought the tables in just before the storm hit.",
        "Talked the supplier into a same-day delivery. #saved-the-day",
        "Wrote the clearest handover note I’ve ever read. #teamwork",
        "Kept a slice of lemon cake back for Mr Patel’s birthday. #regulars",
        "Dialled in the new beans perfectly ☕",
        "Gave me a lift home after the late shift. #kindness",
        "Took the blame for my mix-up and fixed it too.",
        "We got five stars from the inspector thanks to your labels. #teamwork",
    ],
)

FLAT_4B = DemoGroup(
    name="Flat 4B",
    leaderboard_on=False,
    usernames="tess ann jun carla",
    gifts_per_weekday=(1, 0, 1, 0, 1, 1, 2),
    reasons=[
        "Did everyone’s washing-up without saying a word. #chores",
        "That lasagne fed us for three days. #dinner",
        "Got the landlord to fix the boiler at last.",
        "Watered my plants all week and they’re all alive 🌱",
        "Let me in at midnight when I forgot my keys. #lifesaver",
        "Defrosted the freezer. We have a third drawer! #chores",
        "Bought loo roll before it became an emergency.",
        "Dealt with the spider. #lifesaver",
        "Pancakes for the whole flat 🥞",
        "Listened to me rehearse my interview four times.",
        "Brought my washing in before the rain. #chores",
        "Soup and paracetamol at my door when I was ill.",
        "Sorted out the bills spreadsheet.",
        "Saved me a plate when I got in late. #dinner",
    ],
)

SUNDAY_LEAGUE = DemoGroup(
    name="Sunday League",
    leaderboard_on=True,
    usernames=(
        "marco jun bo ann kofi finn lena ravi rosa oscar grace sami yara tomasz "
        "tom idris luca ewan noor maya carla hana"
    ),
    gifts_per_weekday=(2, 0, 2, 0, 0, 1, 5),
    reasons=[
        "That goal-line clearance kept us in it. #matchday",
        "Washed all fourteen shirts. #kit",
        "Drove four of us to the away game. #lifts",
        "Went in goal when nobody else would. #matchday",
        "Half-time oranges, like we’re nine again 🍊",
        "Booked the pitch for the rest of the season.",
        "Stayed behind to take the nets down. #kit",
        "What a cross. All I had to do was stand there. #matchday",
        "Lent me shin pads, and didn’t ask for them back.",
        "Ran the warm-up in the sleet. #training",
        "Strapped up my ankle like a professional.",
        "Found us two ringers at an hour’s notice.",
        "Kept shouting encouragement at 4–0 down. #matchday",
        "Fetched the ball out of the canal.",
        "Taught me to take a corner that leaves the ground. #training",
        "Picked me up when my bike had a puncture. #lifts",
        "Ran the line for the whole second half.",
        "Organised the curry night 🍛",
    ],
)

GROUPS = [HARBOUR_CAFE, FLAT_4B, SUNDAY_LEAGUE]

LATEST_GIFTS = [
    DemoGift("Flat 4B", "tess", "ann", 10, "Took the bins out in the rain", 240),
    DemoGift("Harbour Café", "jun", "tess", 15, "Stayed late to teach me the checklist.", 180),
    DemoGift("Harbour Café", "marco", "ann", 10, "Fixed the grinder before the morning rush.", 60),
    DemoGift(
        "Harbour Café",
        "priya",
        "bo",
        25,
        "Covered my shift so I could make the school play. #teamwork",
        2,
    ),
]

REQUESTS = [
    DemoRequest("Harbour Café", "marco", "ann", 50, "Being Marco", 12, "declined"),
    DemoRequest("Flat 4B", "jun", "ann", 5, "Lent you a charger", 9, "paid"),
    DemoRequest("Flat 4B", "tess", "ann", 20, "Waited in for your parcel", 5, "open"),
    DemoRequest("Sunday League", "ann", "kofi", 10, "Pumped up all the balls", 2, "open"),
    DemoRequest("Harbour Café", "bo", "ann", 10, "Descaled the coffee machine, again", 1, "open"),
]

INVITES = [
    DemoInvite("Harbour Café", "ann", None, 5),
    DemoInvite("Sunday League", "marco", "robin@example.com", 3),
    DemoInvite("Harbour Café", "priya", "sam@example.com", 2),
]
