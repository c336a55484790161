"""The prompts of the dates for which no moderator set one."""

from datetime import date

ROTATION = [
    "Which record did you buy for the cover alone?",
    "What was the first record you paid for yourself?",
    "Which side B is better than its side A?",
    "What is the best thing you ever pulled from a bargain bin?",
    "Which record do you put on when it rains?",
    "Which record did someone else teach you to love?",
    "What is the most worn record that you still play?",
    "Which record do you use to show off your system?",
    "What did you sell and still regret?",
    "Which opening track tells you everything about the album?",
    "What is your Sunday morning record?",
    "Which record took you the longest to find?",
    "What have you found tucked inside a used sleeve?",
    "Which live album beats the studio versions?",
    "Which record would surprise people who know your shelves?",
    "What do you play after midnight?",
    "Which label do you buy without listening first?",
    "Which record did you bring home from a trip?",
    "What took years to click, and now you can’t stop playing?",
    "Which record do you own more than once, and why?",
    "Which closing track do you never lift the needle on?",
    "What is the best record you were ever given?",
    "Which reissue sounds better than the original?",
    "What do you play while you cook?",
    "Which record has liner notes worth reading twice?",
    "Which debut album was never topped?",
    "What is the oldest record on your shelves?",
    "Which soundtrack is better than its film?",
    "Which record do you wish more people knew?",
    "What is at the very top of your wantlist?",
    "Which record takes you back to one exact place?",
    "Which double album earns all four sides?",
    "What would you play to someone who has never heard vinyl?",
    "Which record has the best bass line in your collection?",
    "Which record shop do you miss, and what did you buy there?",
    "What have you owned for a year and still not played?",
    "Which compilation opened up a whole genre for you?",
    "Which coloured pressing looks as good as it sounds?",
    "Which 45 gets everyone on their feet?",
    "You can carry one record out of the house. Which is it?",
]


def get_rotation_text(prompt_date: date) -> str:
    return ROTATION[prompt_date.toordinal() % len(ROTATION)]
