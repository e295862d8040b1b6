"""Sample text that a member could have written."""

# ruff: noqa: RUF001

FIRST_NAMES = ("alex", "ana", "ben", "dan", "ines", "jo", "leah", "maya", "noor", "omar", "zoe")
LAST_NAMES = ("ali", "bell", "chen", "cole", "diaz", "gray", "hart", "khan", "lee", "reid", "shah")

NOTES = (
    "Looked at the balance before breakfast. Less frightening than I expected.",
    "Opened the letter that has been on the fridge all week.",
    "Tired today. Checking in is all I’m doing.",
    "Left the trainers in the basket overnight and didn’t want them by morning.",
    "Told Sam I’d prefer a walk to dinner out. They were relieved too.",
    "The car needs new tyres. Annoyed, but not panicking.",
    "Payday. Moved a little across before I could think about it.",
    "Noticed that I shop most after the Thursday meeting.",
    "Didn’t want to look. Looked anyway.",
    "A quiet day. Nothing to report, which feels new.",
    "Spent more than I meant to at the weekend, and still opened the app.",
    "Asked payroll what one of the lines on my payslip means.",
    "Slept better after writing the due dates down.",
    "Mum mentioned money and I didn’t change the subject.",
)

WINS = (
    "Checked my balance before the weekend",
    "Cancelled a subscription I had forgotten about",
    "Read a whole statement without closing it",
    "Paid the electricity bill two days early",
    "Said “not this month” and meant it",
    "Found my old pension login",
    "Talked about money with Sam for ten calm minutes",
    "Took lunch to work four days running",
    "Returned the jacket I never wore",
    "Rang the card company instead of putting it off",
    "Had the money ready for the dentist",
    "Put every due date in my calendar",
    "Waited a day before buying, then didn’t",
    "Claimed the train refund",
    "Set a little aside for birthdays",
    "Opened the post on the day it arrived",
    "Asked a question I thought was too basic",
)
