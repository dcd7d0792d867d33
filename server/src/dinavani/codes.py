"""The language and region codes that the app can name."""

from typing import Literal, get_args

AppLanguage = Literal["en", "hi", "te", "ta", "kn", "ml", "bn", "mr", "gu", "pa", "or", "as", "ur"]
APP_LANGUAGES: tuple[AppLanguage, ...] = get_args(AppLanguage)

# Dogri, Khasi, Konkani, Kashmiri, Ladakhi, Mizo, Manipuri, Nagamese and Nepali (ISO 639).
BroadcastLanguage = Literal[
    AppLanguage, "doi", "kha", "kok", "ks", "lbj", "lus", "mni", "nag", "ne"
]

# ISO 3166-2:IN.
Region = Literal[
    "national",
    "IN-AN", "IN-AP", "IN-AR", "IN-AS", "IN-BR", "IN-CG", "IN-CH", "IN-DH", "IN-DL",
    "IN-GA", "IN-GJ", "IN-HP", "IN-HR", "IN-JH", "IN-JK", "IN-KA", "IN-KL", "IN-LA",
    "IN-LD", "IN-MH", "IN-ML", "IN-MN", "IN-MP", "IN-MZ", "IN-NL", "IN-OD", "IN-PB",
    "IN-PY", "IN-RJ", "IN-SK", "IN-TN", "IN-TR", "IN-TS", "IN-UK", "IN-UP", "IN-WB",
]  # fmt: skip
