id: decision-style
version: 1
revision: 1
title: "Decision style"
area: career
access: premium
icon: trail-sign
minutes: 6
scoring: sum
lead: top
purpose: "How you make up your mind and how you like to spend your time, in 44 quick choices between two ways of doing things."
audience: "Any adult."
instructions: "Each question offers two reasonable ways of going about something. Choose the one that is closer to what you usually do, even if only slightly. If you have never been in the situation, go with your best guess."
prompt: "Which is more like you?"
answers:
  scale: pair

evidence:
  level: research-based
  model: "Decision styles · Scott & Bruce, 1995; Schwartz and others, 2002"
  measures: "Six habits in making choices, and five preferences about time and pace that shape when and how you make them."
  origin: "We wrote these questions ourselves. The six choosing habits follow research on decision styles and on searching for the best. The five time scales are our selection of traits studied separately in personality research."
  licence: "The questions are Tarn’s own. No published questionnaire is reproduced."
  reliability: "Not measured for these questions."
  sample: "None. Your scores are not compared with other people’s."
  limits:
    - "Each score rests on four either-or choices, so one different answer can change your band."
    - "The research behind this test used rating scales. The either-or format is ours, and does not record how strongly you lean."
    - "The sources below cover the choosing habits, and not the five scales about time."
    - "A style says nothing about how good your decisions are, and yours may differ between work, money and love."
  sources:
    - citation: "Scott & Bruce (1995). Decision-making style: the development and assessment of a new measure. Educational and Psychological Measurement, 55, 818–831."
      url: "https://doi.org/10.1177/0013164495055005017"
    - citation: "Schwartz, Ward, Monterosso, Lyubomirsky, White & Lehman (2002). Maximizing versus satisficing: happiness is a matter of choice. Journal of Personality and Social Psychology, 83, 1178–1197."
      url: "https://doi.org/10.1037/0022-3514.83.5.1178"

scales:
  - key: analysis
    name: "Reasoning it out"
    group: "Making a choice"
    description: "How far you decide by gathering facts and working through them in order."
    direction: neutral
    bands:
      - id: low
        from: 0
        label: "Decides on the broad picture"
        meaning: "You choose from an overall view, and learn the details by going ahead."
        motifs: [boat, balloon]
        insight:
          title: "You find out by going"
          body: "A rough idea is enough to get you started, and experience fills in the rest. For choices that can be undone, this often teaches you more than research would. It is only the binding ones, with notice periods and small print, that tend to charge for the lesson."
        action:
          title: "Check for the way out"
          body: "Before you agree to something, ask a single question: what would it take to undo this? If the answer is ‘not much’, carry on as usual. If it involves a lot of money or months of your life, give the details half an hour first."
          goal: { title: "Ask whether a choice can be undone", category: mind, perWeek: 2 }
      - id: middle
        from: 2
        label: "Does the sums when it counts"
        meaning: "You reason some choices through step by step and take others as a whole."
        motifs: [stepping-stones, cairn]
        insight:
          title: "Homework for some subjects only"
          body: "You may have compared six kettles with great care and accepted a job after one conversation. Careful thought tends to go where the facts are easy to line up, which is not always where the stakes are highest. You have the method whenever you choose to fetch it."
        action:
          title: "Bring method to a woolly choice"
          body: "Take a decision with no obvious numbers in it, such as how to spend the summer, and name the three things that matter most before you look at the options. Then see how each one measures up. Five minutes of structure is plenty."
          goal: { title: "Name three criteria before choosing", category: mind, perWeek: 1 }
      - id: high
        from: 3
        label: "Reasons choices through"
        meaning: "You like to lay out the facts and reach a decision that you can explain."
        motifs: [cairn, heron]
        insight:
          title: "You can show your working"
          body: "Asked why you chose something, you have an answer with several parts. Sales patter gets little grip on you. What a comparison can miss is whatever will not fit in a column, so now and then you end up with the clear winner and a faint sense of disappointment."
        action:
          title: "Add a row for liking it"
          body: "In your next comparison, include how glad you would be to live with each option, and give that a proper weight. If you catch yourself adjusting the scores so that a certain one comes top, take note. You have just learnt something relevant."
          goal: { title: "Count my feelings when I compare options", category: mind, perWeek: 1 }

  - key: intuition
    name: "Going by feel"
    group: "Making a choice"
    description: "How far you trust hunches and first impressions when you choose."
    direction: neutral
    bands:
      - id: low
        from: 0
        label: "Wants more than a hunch"
        meaning: "You treat first impressions as provisional until something backs them up."
        motifs: [heron, lighthouse]
        insight:
          title: "Charm has to wait its turn"
          body: "You have seen enough first impressions overturned to hold yours lightly. That gives awkward people and unpromising places a fair chance with you. In areas you know very well, however, a feeling you cannot explain may be experience talking faster than you can follow."
        action:
          title: "Keep score on your hunches"
          body: "Before looking into a choice, jot down which way you lean in the first five seconds. Decide in your usual manner, and compare later. Over a month or two you will have evidence about where your instinct deserves a hearing."
          goal: { title: "Record a hunch and check it later", category: mind, perWeek: 2 }
      - id: middle
        from: 2
        label: "Gives instinct a vote"
        meaning: "You follow your feelings in some choices and ask for evidence in others."
        motifs: [bridge, reeds]
        insight:
          title: "Quick when head and gut agree"
          body: "Most of the time your feeling and the facts point the same way, and you hardly notice deciding. The choices that keep you awake are those where they split. You may then argue each side in turn, depending on which one your listener takes."
        action:
          title: "Ask the feeling for its credentials"
          body: "When instinct and evidence disagree, consider whether you have met this kind of situation many times and seen how it turned out. If you have, lean towards the feeling. If it is new territory, the feeling may be nerves or novelty, so lean towards the facts."
          goal: { title: "Ask where a gut feeling comes from", category: mind, perWeek: 1 }
      - id: high
        from: 3
        label: "Trusts a gut feeling"
        meaning: "You often know what you will choose before you can say why."
        motifs: [waterfall, birds]
        insight:
          title: "You knew in the doorway"
          body: "The answer tends to arrive whole, and the reasons are gathered afterwards for people who need them. Your choices usually feel like your own, which makes them easy to commit to. The snag is that a mistaken hunch feels exactly as certain as a sound one, especially about strangers."
        action:
          title: "Name what would change your mind"
          body: "Once your gut has spoken on something important, think of one fact that would prove it wrong, and go and check that fact alone. It might be a reference, a survey or a total. Usually you will go ahead anyway, on firmer ground."
          goal: { title: "Check one fact behind a hunch", category: mind, perWeek: 1 }

  - key: advice
    name: "Seeking advice"
    group: "Making a choice"
    description: "How far you bring other people into your decisions."
    direction: neutral
    bands:
      - id: low
        from: 0
        label: "Decides in private"
        meaning: "You usually make up your mind in private."
        motifs: [heron, boat]
        insight:
          title: "People hear once it is settled"
          body: "You can mull something over for months and mention it on the day you sign. Deciding privately keeps other people’s wishes from drowning out your own. To those close to you, though, a long-considered step can look sudden, and they may wish they had been let in."
        action:
          title: "Share a choice before it sets"
          body: "Tell someone about a thing you have not yet decided, making it clear that you are not asking what to do. Invite them only to say what you might have overlooked. The decision remains entirely yours, and they get the pleasure of being trusted."
          goal: { title: "Mention a choice before it is made", category: social, perWeek: 1 }
      - id: middle
        from: 2
        label: "Consults now and then"
        meaning: "You seek other views on some decisions and keep the rest to yourself."
        motifs: [bridge, jetty]
        insight:
          title: "You know who will say what"
          body: "There is a friend who always says ‘go for it’ and another who always says ‘be careful’. Since you ask only some of the time, the one you choose to ring can reveal what you have already decided. Sometimes a blessing is all you need, and that is fine."
        action:
          title: "Ask without giving the answer away"
          body: "When you really do want advice, describe both options so evenly that the listener cannot tell which you prefer. Better still, choose somebody whose response you cannot predict. People are so keen to be supportive that any hint will bring your own opinion straight back."
          goal: { title: "Ask for a view without hinting", category: social, perWeek: 1 }
      - id: high
        from: 3
        label: "Decides by talking it over"
        meaning: "You like to hear from people you trust before you choose."
        motifs: [campfire, birds]
        insight:
          title: "Your own panel of advisers"
          body: "By the time you decide something, several people have seen the photographs. You gain from all their experience, and they feel part of your life. Past a certain number, however, the opinions cancel out, and choosing starts to feel like picking which friend to disappoint."
        action:
          title: "Cast your own vote first"
          body: "Before you consult anyone, finish the sentence ‘If nobody were available, I would…’ and keep it. Then ask just the two people best placed to know. You will be able to tell whether they gave you a new reason or only a different taste."
          goal: { title: "Note my own view before consulting", category: mind, perWeek: 2 }

  - key: deferring
    name: "Leaving it open"
    group: "Making a choice"
    description: "How far you put off committing until a decision has to be made."
    direction: neutral
    bands:
      - id: low
        from: 0
        label: "Likes things settled"
        meaning: "You prefer to decide early and have the matter closed."
        motifs: [cairn, path]
        insight:
          title: "An open question hums"
          body: "Until a thing is decided, it makes a faint noise at the back of your mind, so you reply, book and move on. People who need an answer love you for it. Once in a while you may choose mainly to stop the noise, a day before some useful news arrives."
        action:
          title: "Decide in pencil"
          body: "For a choice that is not urgent, make up your mind as promptly as you like, then wait a day before telling anyone or paying. You get the peace of having decided, along with a free chance to notice if it sits badly."
          goal: { title: "Wait a day before acting on a choice", category: mind, perWeek: 1 }
      - id: middle
        from: 2
        label: "Lets some choices simmer"
        meaning: "You settle some decisions promptly and leave others until later."
        motifs: [jetty, stepping-stones]
        insight:
          title: "One message stays unanswered"
          body: "You clear most choices briskly, so the odd one that lingers stands out. It may be no harder than the others. Quite often the decision has already been made, and what you are putting off is telling someone who hoped for a different answer."
        action:
          title: "Ask what you are waiting for"
          body: "Take your oldest undecided matter and try to name the information that would settle it. If there is some, go and get it. If you cannot think of any, you probably know enough, and a kind, brief reply today will be a relief to both sides."
          goal: { title: "Close my oldest open decision", category: mind, perWeek: 1 }
      - id: high
        from: 3
        label: "Keeps options open"
        meaning: "You tend to wait as long as you can before committing."
        motifs: [reeds, boat]
        insight:
          title: "Sometimes the calendar chooses"
          body: "You have noticed that many questions answer themselves if left alone, and you are often free to take up a late, better offer. Other times the tickets sell out. Waiting feels like keeping every door open, while a few of them are slowly swinging shut."
        action:
          title: "Give it a date and a default"
          body: "When you leave something open, add two details: the day you will decide, and what you will go with if nothing new has turned up by then. Tell anyone who is waiting. You keep your freedom for as long as it is useful."
          goal: { title: "Set a decide-by date", category: mind, perWeek: 2 }

  - key: maximising
    name: "Searching for the best"
    group: "Making a choice"
    description: "How far you keep looking after you have found an option that would do."
    direction: neutral
    bands:
      - id: low
        from: 0
        label: "Happy with good enough"
        meaning: "You stop searching once you find something that meets your needs."
        motifs: [wildflowers, cabin]
        insight:
          title: "First shop, second shelf, done"
          body: "There may be a better one out there, and the thought does not trouble you in the least. You get whole afternoons back this way, and tend to like what you have. Arrangements that were good enough years ago can stay in place, however, long after your needs have moved on."
        action:
          title: "Shop around where it repeats"
          body: "Save your searching for things that you pay for monthly or use daily, since a small gain there is multiplied many times. Take one of them, look at two alternatives and switch only if the difference is obvious. Everything else can stay happily as it is."
          goal: { title: "Compare one thing I use all the time", category: growth, perWeek: 1 }
      - id: middle
        from: 2
        label: "Choosy about a few things"
        meaning: "You hunt for the best in some areas and take what comes in others."
        motifs: [heron, wildflowers]
        insight:
          title: "Any sofa, but only that coffee"
          body: "In a few departments of life you are a connoisseur, and in the rest you will take whatever is nearest. That is an economical use of attention. Friction comes when you share a choice with someone whose departments are different, and each finds the other oddly fussy."
        action:
          title: "Let whoever cares more choose"
          body: "For a joint decision, have each person say out of ten how much it matters to them. The higher number does the research and makes the pick, and the other agrees to be pleased. When choosing alone, give yourself the same rating before you start browsing."
          goal: { title: "Rate how much a choice matters first", category: mind, perWeek: 2 }
      - id: high
        from: 3
        label: "Holds out for the best"
        meaning: "You like to see the whole field before you settle on anything."
        motifs: [balloon, lighthouse]
        insight:
          title: "Just one more page of results"
          body: "Friends ask you what to buy, because you will have looked at everything. You often do find something better than they would have. Yet having seen the finest feature of every rival, you can end up comparing your choice with a perfect blend that was never on sale."
        action:
          title: "Set the size of the search"
          body: "Before you begin, decide how many options this choice deserves, perhaps three for a toaster and ten for a home. Find the best among those, then close the tabs and turn off the alerts. Your time is part of the price, so this is still getting the best deal."
          goal: { title: "Cap my options before I search", category: mind, perWeek: 2 }

  - key: looking-back
    name: "Looking back"
    group: "Making a choice"
    description: "How far you return to past choices and think about what might have been."
    direction: neutral
    bands:
      - id: low
        from: 0
        label: "Rarely looks back"
        meaning: "Once a choice is made, the alternatives soon leave your mind."
        motifs: [path, birds]
        insight:
          title: "The other road just vanishes"
          body: "Which flats or jobs did you turn down? You may barely remember. Whatever you chose becomes simply your life, and you get on with making it work. It is a peaceful way to be. Without the sting of regret as a reminder, though, the same small mistake can visit more than once."
        action:
          title: "Take one note before you go"
          body: "When something turns out worse than you hoped, give it sixty seconds and complete the phrase ‘Next time, I will…’. Put that note where next time will happen, such as in the suitcase or the calendar. Then move on as you always do."
          goal: { title: "Leave myself a next-time note", category: growth, perWeek: 1 }
      - id: middle
        from: 2
        label: "Glances back at times"
        meaning: "Some past choices come back to you, while most are left behind."
        motifs: [jetty, reeds]
        insight:
          title: "It is the near misses that linger"
          body: "Most of your decisions close quietly behind you. The ones that return are likely to be those where you almost did the other thing. They feel like the biggest blunders, although a close call usually means that both options looked about equally good at the time."
        action:
          title: "Leave a note for your later self"
          body: "After a finely balanced decision, record in two lines what you knew and why you went the way you did. If doubts come calling, read it. You will usually meet a sensible person doing their best without the information you have since acquired."
          goal: { title: "Note my reasons for a close call", category: mind, perWeek: 1 }
      - id: high
        from: 3
        label: "Revisits the road not taken"
        meaning: "You often think back over your choices and how else they could have gone."
        motifs: [lantern, jetty]
        insight:
          title: "It never rains in the other life"
          body: "You can picture in some detail how things would be if you had chosen differently. This makes you a thoughtful learner from experience. The comparison is tilted, however, because the imagined version has no dull Wednesdays or surprise bills, and the real one has to include them all."
        action:
          title: "Finish the story fairly"
          body: "When a what-if turns up, add two ordinary drawbacks that the other path would have had. Then name something or someone you have only because of the way you went. If a longing is still there afterwards, look for a small way to honour it now."
          goal: { title: "Name one good thing a choice gave me", category: mind, perWeek: 3 }

  - key: future-focus
    name: "Looking ahead"
    group: "Time and pace"
    description: "How much weight you give to later benefits compared with present ones."
    direction: neutral
    bands:
      - id: low
        from: 0
        label: "Chooses for today"
        meaning: "You give most weight to what makes life good now."
        motifs: [wildflowers, campfire]
        insight:
          title: "You use the good plates"
          body: "When the sun comes out, you go, and you have memories that more prudent people postponed. The distant future seems too uncertain to take orders from. It does keep arriving, though, occasionally with a renewal notice or a toothache that had been on its way for some time."
        action:
          title: "Do next month a favour"
          body: "Spend ten minutes on something that needs doing once and then looks after itself: book the check-up, set a reminder, start a small automatic saving. With the future quietly provided for, you can return to the present with nothing tugging at you."
          goal: { title: "Do one favour for my future self", category: growth, perWeek: 1 }
      - id: middle
        from: 2
        label: "Weighs now against later"
        meaning: "Sometimes you choose for the future, and sometimes for the day in front of you."
        motifs: [bridge, path]
        insight:
          title: "You can wait for what you can picture"
          body: "Going without is easy enough when it is for a particular trip or a date on the calendar. For a hazy good like ‘later life’, today tends to win. Your patience may depend less on how far off a reward is than on how clearly you can see it."
        action:
          title: "Put a face on a far-off aim"
          body: "Take a long-term intention that keeps losing out, and imagine one ordinary morning after it has come true: where you wake, what you can do, who is there. Find a picture that stands for it. Look at that when you take the week’s small step."
          goal: { title: "Picture a distant aim and act on it", category: growth, perWeek: 1 }
      - id: high
        from: 3
        label: "Plays the long game"
        meaning: "You readily give up something now for a benefit further on."
        motifs: [tree, path]
        insight:
          title: "Always planting something"
          body: "A good deal of your present comfort was arranged by you, years ago. You find it natural to ask where a thing leads. The odd result is that when a long-awaited day finally comes, you may spend it thinking about the next one."
        action:
          title: "Collect on an old investment"
          body: "Think of something you once worked or saved for and now have. Set aside an hour purely to enjoy it, with no improving allowed. You are the future person that all the effort was for, and it would be a pity not to turn up."
          goal: { title: "Enjoy something I once worked for", category: mind, perWeek: 1 }

  - key: morningness
    name: "Morning or evening"
    group: "Time and pace"
    description: "How early in the day you feel at your best. A higher score means earlier."
    direction: neutral
    bands:
      - id: low
        from: 0
        label: "Sharpest later in the day"
        meaning: "Your energy and clear thinking tend to arrive in the afternoon or evening."
        motifs: [lantern, campfire]
        insight:
          title: "Warming up as others wind down"
          body: "At nine in the morning you can be present in body only, and at nine at night full of plans. Timetables tend to favour early risers, so you may have been called lazy for what is largely a difference in timing. The same hours of good work are in you."
        action:
          title: "Let the evening decide for the morning"
          body: "While you are still alert, settle tomorrow’s first few choices: what to wear, what to eat, which task comes first. Then your early self has only to follow instructions. Where you can, ask for weighty conversations to be held after lunch."
          goal: { title: "Set up tomorrow the night before", category: mind, perWeek: 4 }
      - id: middle
        from: 2
        label: "Neither lark nor owl"
        meaning: "You lean early for some things and late for others."
        motifs: [reeds, windmill]
        insight:
          title: "Your peak is easy to miss"
          body: "You can manage an early start or a late night without much drama, so you tend to fit in with whoever has the stronger preference. You probably do have a best stretch, somewhere in the broad middle of the day. It is just the time that errands and meetings like too."
        action:
          title: "Map your own daylight"
          body: "For a week or two, note how alert you feel in mid-morning, mid-afternoon and mid-evening. Include some days without an alarm if you can. When a pattern appears, start steering your harder decisions towards the high ground."
          goal: { title: "Note when I felt most alert", category: body, perWeek: 4 }
      - id: high
        from: 3
        label: "Sharpest in the morning"
        meaning: "You think most clearly early, and fade as the evening goes on."
        motifs: [birds, wildflowers]
        insight:
          title: "It all looks simpler at breakfast"
          body: "A problem that seemed hopeless at ten last night often takes you five minutes the next day. Your early hours are clear and roomy. Unfortunately, households tend to hold their serious discussions in the evening, when you would agree to nearly anything in order to go to bed."
        action:
          title: "Set a closing time for decisions"
          body: "Choose an hour after which you do not settle anything important, and let the people close to you know. Put late questions on a note by the kettle. Give them your first clear minutes the next day, ahead of the news and the inbox."
          goal: { title: "Make one real decision early in the day", category: mind, perWeek: 2 }

  - key: urgency
    name: "Sense of urgency"
    group: "Time and pace"
    description: "How brisk a pace you keep, and how aware you are of minutes passing."
    direction: neutral
    bands:
      - id: low
        from: 0
        label: "Takes life unhurried"
        meaning: "You let things take the time they take."
        motifs: [jetty, swans]
        insight:
          title: "There will be another bus"
          body: "A slow queue is a chance to look around, and people rarely feel rushed in your company. They may tell you things for that very reason. Brisker companions can suffer quietly beside you, since your ‘in a minute’ and theirs are different lengths."
        action:
          title: "Translate ‘soon’ into a time"
          body: "With someone who lives by the clock, swap your vague estimates for a real figure, and make it a generous one. ‘By twenty past’ lets them relax and do something else. You get to keep your own pace without being watched."
          goal: { title: "Give an exact time and keep to it", category: social, perWeek: 2 }
      - id: middle
        from: 2
        label: "Hurries when there is cause"
        meaning: "You move briskly in some settings and take your time in others."
        motifs: [stepping-stones, reeds]
        insight:
          title: "The rush outlasts its reason"
          body: "Some days you stroll and some days you march, and speeding up comes more easily than slowing down. After a hectic morning you may find yourself bolting a lunch that you have a full hour for, or hurrying a friend through a story."
        action:
          title: "Mark the change of gear"
          body: "Choose a spot that you pass when the busy part of the day is over, like a gate, a corner or your own front step. From there, walk at half speed for twenty paces. It is a simple way of telling yourself that the deadline has gone."
          goal: { title: "Slow my pace once the rush is over", category: body, perWeek: 4 }
      - id: high
        from: 3
        label: "Keeps a brisk pace"
        meaning: "You like to move quickly and make the minutes count."
        motifs: [waterfall, windmill]
        insight:
          title: "You know which carriage is nearest the exit"
          body: "Shaving a little time off things is a quiet sport for you, and you fit a remarkable amount into a day. The feeling of urgency does not always check whether anything is urgent. It can attach itself to a holiday, a meal or someone who is slowly getting to the point."
        action:
          title: "Spend the minutes you saved"
          body: "All that efficiency must have earned you some time, so decide what it was for. Give twenty minutes to a person or a pleasure, with no clock in view and nothing booked straight afterwards. Let the other person be the one who ends the conversation."
          goal: { title: "Do one thing with no clock in sight", category: mind, perWeek: 3 }

  - key: multitasking
    name: "Juggling tasks"
    group: "Time and pace"
    description: "How much you like having several things on the go. This is a preference, and does not measure skill."
    direction: neutral
    bands:
      - id: low
        from: 0
        label: "One thing at a time"
        meaning: "You like to finish one task before you turn to another."
        motifs: [heron, cairn]
        insight:
          title: "A quick question is never quick"
          body: "You settle into a task as into a bath, and having to get out for the doorbell spoils it. What you do gets your whole mind, and it gets finished. The awkward moments come when your one thing is held up and you feel unable to start another."
        action:
          title: "Keep a spare for the hold-ups"
          body: "Have a single short, self-contained job ready for times when your main task is waiting on somebody. Choose one that can be completed in a sitting. You are still doing one thing at a time, and the delay no longer takes the afternoon with it."
          goal: { title: "Use a hold-up for one small job", category: career, perWeek: 2 }
      - id: middle
        from: 2
        label: "Juggles the lighter things"
        meaning: "You like to combine some activities and give others your sole attention."
        motifs: [windmill, stepping-stones]
        insight:
          title: "You turn the radio down to park"
          body: "Chatting while you cook is a pleasure, right up until the recipe gets complicated. You shift between doubling up and concentrating without much thought. The mishaps come when something that looked light, like a call or a message, turns serious while your hands are still busy."
        action:
          title: "Pair words with hands"
          body: "Combine tasks only when one of them needs no language: folding with phoning, walking with listening. When both involve words, such as a meeting and an email, choose between them. If a conversation deepens, put down whatever you are holding."
          goal: { title: "Give a conversation my sole attention", category: social, perWeek: 3 }
      - id: high
        from: 3
        label: "Likes several tasks on the go"
        meaning: "You enjoy moving between tasks and having many under way."
        motifs: [birds, windmill]
        insight:
          title: "One task is your rest from another"
          body: "When you stall on something, you hop to the next, and often come back with the answer. A day of many strands feels alive to you. Each hop does drop a stitch or two, and a very busy week can end with nine things that are all nearly done."
        action:
          title: "Hold a finishing hour"
          body: "Once a week, start nothing new for sixty minutes. Go round whatever is closest to complete and close as many as you can. You still get to move from one to another, and you clear space on the stove for next week’s pots."
          goal: { title: "Spend an hour only finishing things", category: career, perWeek: 1 }

  - key: restlessness
    name: "Need for stimulation"
    group: "Time and pace"
    description: "How quickly sameness and empty time leave you wanting something new."
    direction: neutral
    bands:
      - id: low
        from: 0
        label: "Seldom bored"
        meaning: "Repetition and quiet stretches sit easily with you."
        motifs: [tree, jetty]
        insight:
          title: "The same walk is never quite the same"
          body: "You can eat one breakfast for years or gaze from a train for hours in perfect contentment. This lets you stay with things long enough to know them deeply. Since boredom never comes to push you out, you may also remain in a situation for some time after it has stopped doing you good."
        action:
          title: "Audition a new favourite"
          body: "Change one small, regular choice on purpose: another route, another author, another thing on the menu. There is no need to prefer it. Every one of your present favourites was once an experiment, and there may be a few more waiting."
          goal: { title: "Try one alternative to my usual", category: growth, perWeek: 1 }
      - id: middle
        from: 2
        label: "Likes an occasional shake-up"
        meaning: "You are content with the familiar for a while, and then want a change."
        motifs: [reeds, boat]
        insight:
          title: "Suddenly the furniture must move"
          body: "Routine suits you for weeks or months, until one day everything seems stale at once. In that mood it is easy to suspect the job, the town or the relationship. Often a fairly small novelty settles it, and the same life looks fine again by Monday."
        action:
          title: "Get in ahead of the itch"
          body: "Keep one unfamiliar thing in the diary at all times, even if it is only a different market or a film you know nothing about. If restlessness persists despite a regular supply, you will know that it is pointing at something larger."
          goal: { title: "Plan one small novelty", category: growth, perWeek: 1 }
      - id: high
        from: 3
        label: "Hungry for something new"
        meaning: "You tire of sameness quickly and go looking for fresh interest."
        motifs: [balloon, boat]
        insight:
          title: "Once you have the hang of it"
          body: "The steep first part of anything is what you love, and you have the wide experience and the cupboard of equipment to show for it. When things level off, almost any alternative starts to glow. Some of your choices may be more about leaving a lull than wanting what comes next."
        action:
          title: "Look for the new inside the old"
          body: "Before you drop something that has gone flat, try making yourself a beginner in it again, with a harder piece, a different partner or an unfamiliar setting. Give that two weeks. If it is still lifeless, move on with a clear mind."
          goal: { title: "Add a twist to something familiar", category: growth, perWeek: 2 }

items:
  - scale: analysis
    text: "Choosing a phone, I…"
    pair:
      - { text: "Compare the features side by side", pole: high }
      - { text: "Get the general idea and keep it simple", pole: low }
  - scale: morningness
    text: "I would rather have the world to myself…"
    pair:
      - { text: "Late at night", pole: low }
      - { text: "At dawn", pole: high }
  - scale: advice
    text: "A dilemma gets clearer after…"
    pair:
      - { text: "A good talk with a friend", pole: high }
      - { text: "A good think by myself", pole: low }
  - scale: urgency
    text: "My natural pace through town is…"
    pair:
      - { text: "Easy and unhurried", pole: low }
      - { text: "Brisk and purposeful", pole: high }
  - scale: intuition
    text: "Meeting someone new, I…"
    pair:
      - { text: "Let my opinion form over time", pole: low }
      - { text: "Trust my first sense of them", pole: high }
  - scale: multitasking
    text: "With books or series, I like to…"
    pair:
      - { text: "Have several on the go", pole: high }
      - { text: "Stay with one to the end", pole: low }
  - scale: deferring
    text: "I like next weekend to be…"
    pair:
      - { text: "Open until it arrives", pole: high }
      - { text: "Settled, so I can look forward to it", pole: low }
  - scale: future-focus
    text: "A small windfall would go towards…"
    pair:
      - { text: "A day to remember this month", pole: low }
      - { text: "A dream for some years ahead", pole: high }
  - scale: maximising
    text: "When the first coat I try suits me, I…"
    pair:
      - { text: "Happily buy it", pole: low }
      - { text: "See what else there is", pole: high }
  - scale: restlessness
    text: "On a long journey, I like…"
    pair:
      - { text: "Plenty to keep me entertained", pole: high }
      - { text: "Time to sit and drift", pole: low }
  - scale: looking-back
    text: "After a big decision, my thoughts go to…"
    pair:
      - { text: "What comes next", pole: low }
      - { text: "Whether I chose well", pole: high }
  - scale: intuition
    text: "I know a home is right when…"
    pair:
      - { text: "I feel it on walking in", pole: high }
      - { text: "It passes a second look", pole: low }
  - scale: future-focus
    text: "I would rather have work that…"
    pair:
      - { text: "Opens doors later on", pole: high }
      - { text: "Suits my life right now", pole: low }
  - scale: analysis
    text: "With a complicated choice, I…"
    pair:
      - { text: "Step back and take it as a whole", pole: low }
      - { text: "Work through it piece by piece", pole: high }
  - scale: morningness
    text: "I would sooner tackle a hard problem…"
    pair:
      - { text: "Before breakfast", pole: high }
      - { text: "After dinner", pole: low }
  - scale: deferring
    text: "Given a week to decide, I…"
    pair:
      - { text: "Answer early and clear my mind", pole: low }
      - { text: "Let it rest until the last day", pole: high }
  - scale: multitasking
    text: "A satisfying day has…"
    pair:
      - { text: "One thing to sink into", pole: low }
      - { text: "Several things to move between", pole: high }
  - scale: maximising
    text: "Booking somewhere to stay, I look until I find…"
    pair:
      - { text: "The best for my money", pole: high }
      - { text: "One that will do nicely", pole: low }
  - scale: urgency
    text: "I like errands to be…"
    pair:
      - { text: "A quick, well-timed round", pole: high }
      - { text: "A pleasant potter", pole: low }
  - scale: advice
    text: "People close to me hear about my choices…"
    pair:
      - { text: "Once I know my mind", pole: low }
      - { text: "While they can still chip in", pole: high }
  - scale: looking-back
    text: "The paths I didn’t take are…"
    pair:
      - { text: "Stories I still wonder about", pole: high }
      - { text: "Chapters I have closed", pole: low }
  - scale: restlessness
    text: "A simple, repetitive job makes me feel…"
    pair:
      - { text: "Pleasantly settled", pole: low }
      - { text: "Ready for something livelier", pole: high }
  - scale: deferring
    text: "When I am torn, I prefer to…"
    pair:
      - { text: "See how things unfold", pole: high }
      - { text: "Choose and make it work", pole: low }
  - scale: morningness
    text: "On holiday, I drift towards…"
    pair:
      - { text: "Long evenings and slow mornings", pole: low }
      - { text: "Fresh mornings and early nights", pole: high }
  - scale: analysis
    text: "To judge whether a plan will work, I…"
    pair:
      - { text: "Think through each step", pole: high }
      - { text: "Give it a try", pole: low }
  - scale: future-focus
    text: "I would rather plant…"
    pair:
      - { text: "Flowers for this summer", pole: low }
      - { text: "A tree for years to come", pole: high }
  - scale: advice
    text: "Facing an unfamiliar choice, I first…"
    pair:
      - { text: "Ask what others would do", pole: high }
      - { text: "Explore it for myself", pole: low }
  - scale: multitasking
    text: "With jobs around the home, I…"
    pair:
      - { text: "Keep a few moving at once", pole: high }
      - { text: "Finish each in turn", pole: low }
  - scale: intuition
    text: "A hunch I can’t explain is something to…"
    pair:
      - { text: "Test", pole: low }
      - { text: "Follow", pole: high }
  - scale: urgency
    text: "When my queue is slow, I…"
    pair:
      - { text: "Settle in and wait", pole: low }
      - { text: "Spot a quicker way through", pole: high }
  - scale: restlessness
    text: "Once I have the hang of a hobby, I…"
    pair:
      - { text: "Fancy a fresh challenge", pole: high }
      - { text: "Enjoy its familiar rhythm", pole: low }
  - scale: maximising
    text: "With a menu, I…"
    pair:
      - { text: "Stop at the first tempting dish", pole: low }
      - { text: "Read it all to find the winner", pole: high }
  - scale: morningness
    text: "Friends get the liveliest version of me…"
    pair:
      - { text: "Early in the day", pole: high }
      - { text: "Late in the day", pole: low }
  - scale: looking-back
    text: "When a choice turns out badly, I…"
    pair:
      - { text: "Accept it and carry on", pole: low }
      - { text: "Replay what I could have done", pole: high }
  - scale: future-focus
    text: "I am more drawn to learning something that…"
    pair:
      - { text: "Will pay off in time", pole: high }
      - { text: "Is fun straight away", pole: low }
  - scale: analysis
    text: "Before a big purchase, I like to have…"
    pair:
      - { text: "A sensible rough estimate", pole: low }
      - { text: "The exact figures", pole: high }
  - scale: urgency
    text: "I enjoy conversations that…"
    pair:
      - { text: "Get swiftly to the point", pole: high }
      - { text: "Take the scenic route", pole: low }
  - scale: intuition
    text: "My best decisions have come from…"
    pair:
      - { text: "Listening to my instincts", pole: high }
      - { text: "Looking past my first reaction", pole: low }
  - scale: multitasking
    text: "Given two projects, I would…"
    pair:
      - { text: "Give each its own week", pole: low }
      - { text: "Do some of both each day", pole: high }
  - scale: advice
    text: "I feel surest of a choice that I have…"
    pair:
      - { text: "Reached on my own", pole: low }
      - { text: "Run past someone I trust", pole: high }
  - scale: looking-back
    text: "After turning an offer down, I…"
    pair:
      - { text: "Imagine how it might have gone", pole: high }
      - { text: "Soon forget about it", pole: low }
  - scale: deferring
    text: "I feel lighter when a decision…"
    pair:
      - { text: "Is over and done with", pole: low }
      - { text: "Can wait for another day", pole: high }
  - scale: maximising
    text: "Shopping for a present, I enjoy…"
    pair:
      - { text: "Hunting down the perfect thing", pole: high }
      - { text: "Finding something lovely straight away", pole: low }
  - scale: restlessness
    text: "By the third quiet day of a break, I am…"
    pair:
      - { text: "Just getting into it", pole: low }
      - { text: "Keen for an adventure", pole: high }
