"""The text of the sign-in e-mail."""

from dataclasses import dataclass

from app.auth.language import Language

SUBJECT_TEMPLATES: dict[Language, str] = {
    "en": "{code} is your Tillday sign-in code",
    "ko": "[Tillday] 로그인 인증번호 {code}",
}

BODY_TEMPLATES: dict[Language, str] = {
    "en": """\
Enter this code in the Tillday app to sign in:

{code}

It works once and expires in {ttl_minutes} min. Don't share it with anyone.

If you didn't ask for this code, you can ignore this e-mail.
""",
    "ko": """\
Tillday 앱에 아래 인증번호를 입력해 주세요.

{code}

인증번호는 {ttl_minutes}분 동안 한 번만 사용할 수 있어요. 다른 사람에게 알려주지 마세요.

직접 요청하지 않으셨다면 이 메일은 무시하셔도 돼요.
""",
}


@dataclass(frozen=True)
class SignInEmail:
    recipient: str
    code: str
    ttl_minutes: int
    language: Language

    def render_subject(self) -> str:
        return SUBJECT_TEMPLATES[self.language].format(code=self.code)

    def render_body(self) -> str:
        return BODY_TEMPLATES[self.language].format(code=self.code, ttl_minutes=self.ttl_minutes)
