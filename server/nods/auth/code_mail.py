from datetime import timedelta

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from nods.auth.models import ChallengePurpose
from nods.mail import Mail

TEMPLATES = Environment(
    loader=PackageLoader("nods.auth"), autoescape=select_autoescape(), undefined=StrictUndefined
)
SUBJECTS: dict[ChallengePurpose, str] = {
    "sign_in": "Your Nods sign-in code",
    "delete_account": "Your code to delete your Nods account",
}
INSTRUCTIONS: dict[ChallengePurpose, str] = {
    "sign_in": "Enter this code in the Nods app to sign in.",
    "delete_account": "Enter this code on the page where you asked to delete your Nods account.",
}


def build_code_mail(
    *, email: str, code: str, purpose: ChallengePurpose, lifetime: timedelta
) -> Mail:
    values = {
        "subject": SUBJECTS[purpose],
        "instruction": INSTRUCTIONS[purpose],
        "code": code,
        "lifetime_minutes": lifetime // timedelta(minutes=1),
    }
    return Mail(
        to=email,
        subject=SUBJECTS[purpose],
        text=TEMPLATES.get_template("code.txt").render(values),
        html=TEMPLATES.get_template("code.html").render(values),
    )
