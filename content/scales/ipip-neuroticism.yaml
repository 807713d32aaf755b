scales:
  - key: N
    name: "Emotional sensitivity"
    description: "How readily you feel worry, irritation, low spirits and strain. Published as Neuroticism, it is an ordinary trait and says nothing about whether you are ill."
    direction: neutral
    parts: [N1, N2, N3, N4, N5, N6]
    bands:
      - id: very-low
        fromPercentile: 0
        label: "Very even-keeled"
        meaning: "Very little unsettles you, and when something does, you are soon yourself again."
        motifs: [tree, jetty]
        insight:
          title: "You wonder what the fuss is about"
          body: "The flight is cancelled, the email is curt, and you find that you are basically fine. People steady themselves by looking at you. Because so little hurts for long, it can be hard to believe how much the same event is costing the person beside you."
        action:
          title: "Take their word for the size of it"
          body: "When someone is upset by a thing that would not trouble you, hold back ‘It’ll be fine’ and ask which part is getting to them most. Your calm is far more comforting once they know that you have seen the problem."
          goal: { title: "Ask before I reassure", category: love, perWeek: 2 }
      - id: low
        fromPercentile: 10
        label: "Mostly unruffled"
        meaning: "You feel stress and upset less often than most people, and they tend to pass quickly."
        motifs: [jetty, lighthouse]
        insight:
          title: "A bad morning stays in the morning"
          body: "Things do get to you, but they seldom follow you to bed. That makes you the person others lean on, and the one they forget to ask about. When you do have a rough patch, it may look so mild from outside that nobody notices."
        action:
          title: "Give a fuller answer than ‘fine’"
          body: "Once this week, when somebody you trust asks how you are, mention a thing that is on your mind, however slight. It keeps the path open for a day when you really need it, and it lets them be of use to you."
          goal: { title: "Tell someone how I really am", category: social, perWeek: 1 }
      - id: middle
        fromPercentile: 30
        label: "Feels it, then settles"
        meaning: "You feel life’s stresses about as much as most people, and usually recover in good time."
        motifs: [reeds, boat]
        insight:
          title: "It is usually the third thing"
          body: "You take the poor night’s sleep in your stride, and the difficult phone call too. Then the bin bag splits and you could weep. Your reactions generally fit their causes, so when one seems far too large, it is often paying the bill for the whole day."
        action:
          title: "Ease off after the second"
          body: "On a day when two things have already gone wrong, treat it as a forecast. Eat something, step outside for five minutes and move one optional job to tomorrow. The third thing may still come, but it will find you with something in reserve."
          goal: { title: "Take a breather on a bumpy day", category: mind, perWeek: 2 }
      - id: high
        fromPercentile: 70
        label: "Feels stress keenly"
        meaning: "Worry, frustration or low spirits reach you more readily than they reach most people."
        motifs: [reeds, lantern]
        insight:
          title: "Things stay with you"
          body: "A remark that its speaker forgot by lunch can still be with you as you brush your teeth. You register trouble early and take it seriously, which often makes you careful and considerate. It also means that an ordinary week asks more of you than your diary shows."
        action:
          title: "Shut up shop for the night"
          body: "Choose a small act that marks the close of business, such as a shower, a change of clothes or a walk to the corner. As you do it, name whatever is still bothering you and say when you will next attend to it. Keep the same act each evening."
          goal: { title: "Mark the end of the day", category: mind, perWeek: 5 }
      - id: very-high
        fromPercentile: 90
        label: "Feels stress very keenly"
        meaning: "Difficult feelings come to you often and strongly, and can take a long while to fade."
        motifs: [cabin, lantern]
        insight:
          title: "The same road, with a heavier pack"
          body: "You may get through work, errands and conversations while managing feelings that others would consider a day’s job in themselves. Little of that effort is seen. Sensitivity like this is nobody’s fault, and it can soften with time, kinder circumstances and the right support."
        action:
          title: "Keep a card for hard days"
          body: "In a calmer hour, note three things that have really helped before and one person you can contact. Use something from the card before you feel you have earned it. If most days are hard, a doctor or counsellor is a good name to add."
          goal: { title: "Do one thing that steadies me", category: mind, perWeek: 5 }

  - key: N1
    name: "Worry"
    description: "How readily you expect trouble and feel tense about it. Published as Anxiety, it describes a lasting tendency and is not a screen for an anxiety disorder."
    direction: neutral
    bands:
      - id: low
        fromPercentile: 0
        label: "Seldom worries"
        meaning: "You spend less time than most people on what might go wrong."
        motifs: [jetty, boat]
        insight:
          title: "You cross bridges when you reach them"
          body: "You can wait for news without living through every version of it first, and you probably sleep before a big day. That saves a great deal of energy. It does mean that nothing nags you about the check-up, the backup or the policy that runs out next month."
        action:
          title: "Let the calendar do the worrying"
          body: "Take five minutes to look a month ahead and ask what a more nervous friend would be fretting about. If one of those things is cheap to prevent, set a reminder or deal with it there and then. Afterwards, go back to not thinking about it."
          goal: { title: "Look a month ahead for snags", category: growth, perWeek: 1 }
      - id: middle
        fromPercentile: 30
        label: "Worries when there is cause"
        meaning: "You worry about as much as most people, mainly when something real is at stake."
        motifs: [lighthouse, reeds]
        insight:
          title: "The waiting is the worst part"
          body: "Your worries generally have a name and a date: the interview, the results, the bill. While there is something to do, the nerves help you do it. They turn sour in the gap after you have done all you can and before the answer comes."
        action:
          title: "Ask whether there is a move left"
          body: "When a concern comes round for the third time, check whether any step remains that is yours to take. If so, take it or give it a time. If there is none, fill the wait with something that needs both hands and most of your attention."
          goal: { title: "Act on a worry or set it down", category: mind, perWeek: 3 }
      - id: high
        fromPercentile: 70
        label: "Quick to worry"
        meaning: "Your mind goes to what could go wrong more readily than most people’s, and lingers there."
        motifs: [lighthouse, cabin]
        insight:
          title: "‘Can we talk later?’"
          body: "Four words like those can cost you an afternoon. Your mind fills a gap in the facts with the worst thing that fits, and your body responds as if it were news. When all turns out well, the relief is so brief that you hardly get to learn from it."
        action:
          title: "Keep score of the forecasts"
          body: "Jot down one specific thing you fear will happen this week. Come back afterwards and add what did happen, and how you managed. Over a month you will have a record of your own to consult, which is more convincing than anybody’s ‘Don’t worry.’"
          goal: { title: "Check a worry against what happened", category: mind, perWeek: 3 }

  - key: N2
    name: "Temper"
    description: "How easily you become irritated or angry, whether or not you show it. Published as Anger."
    direction: neutral
    bands:
      - id: low
        fromPercentile: 0
        label: "Slow to anger"
        meaning: "It takes more to annoy you than it takes to annoy most people."
        motifs: [tree, swans]
        insight:
          title: "People can bring you bad news"
          body: "Someone dents your car or forgets your order, and you mostly just want to sort it out. Others own up to you sooner for that reason. Anger is also how many people learn that they are being treated badly, so you may need another way of finding out."
        action:
          title: "Borrow a friend’s indignation"
          body: "Think of something you let pass this week, and imagine it had been done to a person you love. Would you mind on their behalf? If so, it may deserve a calm request for change. You need not be cross to be entitled to one."
          goal: { title: "Review one thing I let pass", category: mind, perWeek: 1 }
      - id: middle
        fromPercentile: 30
        label: "Patient up to a point"
        meaning: "You get annoyed about as often as most people, usually when something keeps happening."
        motifs: [reeds, cairn]
        insight:
          title: "The fifth time gets the blame for all five"
          body: "You let the wet towel or the late arrival go, and go again, quite sincerely. Then one day you hear an edge in your own voice. To you it has been a long time coming. To the other person, who knew nothing of the tally, it comes from nowhere."
        action:
          title: "Remove one repeat offender"
          body: "Notice which small annoyance has turned up more than twice lately, and deal with it while you can still smile about it. That may be a hook by the door, a muted group chat or a light-hearted request. Early fixes are usually tiny."
          goal: { title: "Fix a small recurring annoyance", category: growth, perWeek: 1 }
      - id: high
        fromPercentile: 70
        label: "Quick to heat up"
        meaning: "Irritation rises faster and more often in you than in most people."
        motifs: [waterfall, jetty]
        insight:
          title: "The heat arrives before the facts"
          body: "A slow queue or a careless reply, and your jaw is tight before you have formed an opinion. Often there is something you care about underneath, such as fairness or being taken seriously. The pity is that when it comes out hot, people remember the temperature and miss the point."
        action:
          title: "Cool first, answer second"
          body: "Learn your earliest sign, whether it is a hot face or fast typing. When it shows, step away for ten minutes and breathe out slowly, without rehearsing your case. Say what still needs saying afterwards. If your temper ever frightens you or anyone else, a doctor or counsellor can help."
          goal: { title: "Take ten minutes to cool down", category: mind, perWeek: 3 }

  - key: N3
    name: "Low spirits"
    description: "How readily you feel down or displeased with yourself. Published as Depression, it describes a lasting tendency and is not a screen for the illness."
    direction: neutral
    bands:
      - id: low
        fromPercentile: 0
        label: "Rarely downhearted"
        meaning: "You feel low less often than most people, and are generally on good terms with yourself."
        motifs: [wildflowers, tree]
        insight:
          title: "A bad day is not a verdict"
          body: "When something goes badly, you are sorry about the thing and still fairly fond of yourself. It may never have struck you that these can be hard to keep apart. For a friend who is low, the cheering-up that works on you can be like directions to a place they cannot reach."
        action:
          title: "Offer company without a cure"
          body: "Get in touch with someone who has gone a bit quiet, and suggest something that asks very little: a short walk, a film, a lift to the shops. Let them be as flat as they are. Your not being dragged down is part of the gift."
          goal: { title: "Check on someone who has gone quiet", category: social, perWeek: 1 }
      - id: middle
        fromPercentile: 30
        label: "Has the odd grey day"
        meaning: "Like most people, you have spells of feeling down or doubting yourself, and they pass."
        motifs: [stepping-stones, lantern]
        insight:
          title: "Same life, different light"
          body: "On a low Sunday your job, your home and your prospects can all look like mistakes. By Wednesday they seem perfectly decent, though nothing about them has changed. A dip in mood is persuasive while it lasts, because it feels like finally seeing things clearly."
        action:
          title: "Postpone the life review"
          body: "When you catch yourself judging everything at once, adjourn the hearing for two days and do something small and physical, like changing the sheets or cooking a proper meal. A real problem will still be there in a better mood, and easier to think about."
          goal: { title: "Meet a dip with a hands-on task", category: body, perWeek: 2 }
      - id: high
        fromPercentile: 70
        label: "Often heavy-hearted"
        meaning: "You feel down, or hard on yourself, more often than most people do."
        motifs: [lantern, cabin]
        insight:
          title: "Low mood is a harsh editor"
          body: "It cuts the compliment, keeps the awkward moment and presents the result as the full story of your day. Then it advises you to cancel the very things that might have helped. The people who care about you are working from the uncut version, and it is a good deal kinder."
        action:
          title: "Let the plan outvote the mood"
          body: "Plan ten minutes of something that has lifted you before, and do it at the planned time whatever your mood says. The wish often comes after the start. If the heaviness has lasted two weeks or more, please tell a doctor or someone you trust."
          goal: { title: "Ten minutes of something that lifts me", category: mind, perWeek: 4 }

  - key: N4
    name: "Self-consciousness"
    description: "How easily you feel awkward or exposed with people you do not know well. The published scale has the same name."
    direction: neutral
    bands:
      - id: low
        fromPercentile: 0
        label: "Hard to embarrass"
        meaning: "Being noticed, or being new in a room, bothers you less than it bothers most people."
        motifs: [birds, boat]
        insight:
          title: "You will ask the obvious question"
          body: "Walking in late, sending back the wrong dish, admitting that you have lost the thread: these cost you next to nothing. Several people nearby are usually grateful. What is easy to forget is that a spotlight you barely feel can be scorching when you swing it on to someone else."
        action:
          title: "Go first for somebody"
          body: "Spend a little of your ease where it is scarce. Be the one who says ‘I don’t follow’, or who walks over to the person standing alone. Keep it low-key, and leave them free to join in without being announced to the room."
          goal: { title: "Break the ice for someone else", category: social, perWeek: 2 }
      - id: middle
        fromPercentile: 30
        label: "Shy for the first ten minutes"
        meaning: "Like most people, you feel some awkwardness in new company until you find your feet."
        motifs: [stepping-stones, bridge]
        insight:
          title: "The doorway is the hard bit"
          body: "You may hover outside, check a phone that has not buzzed and wish you had stayed at home. Half an hour later you have forgotten all that. Your nerves are mostly about having no part to play yet, which is why they vanish once someone hands you a tray."
        action:
          title: "Arrive with a job to do"
          body: "At your next gathering or meeting, turn up on the early side and offer to help with something. Greeting people one at a time is far easier than breaking into a finished circle, and by the time it is busy you will already belong."
          goal: { title: "Arrive early and lend a hand", category: social, perWeek: 1 }
      - id: high
        fromPercentile: 70
        label: "Feels the spotlight"
        meaning: "You feel awkward or watched among unfamiliar people more readily than most do."
        motifs: [heron, lantern]
        insight:
          title: "You attend every conversation twice"
          body: "One of you is talking, while another stands to the side taking notes on your voice and your hands. No wonder it is tiring. Much less of this shows than you would think, and the stumble you replay at midnight has usually gone unrecorded by everyone else."
        action:
          title: "Turn the lamp outwards"
          body: "Go into one short exchange with a mission: find out something about the other person that you could repeat later. Each time your attention swings back to how you are doing, return it to them. A cashier or a neighbour is plenty to start with."
          goal: { title: "Learn one thing about someone", category: social, perWeek: 3 }

  - key: N5
    name: "Pull of temptation"
    description: "How strongly cravings and treats pull at you in the moment. Published as Immoderation."
    direction: neutral
    bands:
      - id: low
        fromPercentile: 0
        label: "Not easily tempted"
        meaning: "You find it easier than most people to stop at enough."
        motifs: [cairn, heron]
        insight:
          title: "Half a bar of chocolate, still in the cupboard"
          body: "You can want something, notice that you want it and carry on with your afternoon. Others may praise your willpower, though often there was not much of a fight. The habit of passing things up can get so smooth that you also pass up ones that would have done you good."
        action:
          title: "Say yes to something unnecessary"
          body: "Choose a small pleasure that you can easily afford and would normally wave away, such as the long bath or the better seat. Have it with your full attention and without a reason. You of all people can be trusted with it."
          goal: { title: "Enjoy one unearned treat", category: body, perWeek: 1 }
      - id: middle
        fromPercentile: 30
        label: "Has a soft spot or two"
        meaning: "You resist some temptations and give in to others, about as often as most people."
        motifs: [reeds, wildflowers]
        insight:
          title: "Sensible until about nine at night"
          body: "Most things you can take or leave. Then there is your particular thing, at your particular hour, when one episode turns into four or the basket fills itself. Because it is so specific, it tends to say more about the time and the place than about your character."
        action:
          title: "Settle the helping beforehand"
          body: "Decide how much of your favourite indulgence would be really enjoyable, and set it up so that the end arrives by itself. Use a bowl and put the packet away, or switch off autoplay. Then enjoy it with no running argument in your head."
          goal: { title: "Choose my stopping point first", category: growth, perWeek: 3 }
      - id: high
        fromPercentile: 70
        label: "Feels cravings strongly"
        meaning: "Urges pull at you harder than they pull at most people, and you sometimes go further than you meant to."
        motifs: [waterfall, stepping-stones]
        insight:
          title: "Now speaks louder than later"
          body: "You meant it in the morning, and by evening the wanting has filled the whole room. Scolding yourself afterwards seldom helps, since feeling bad is just the sort of moment that calls for a treat. Often the urge is standing in for something else, like rest, comfort or a break."
        action:
          title: "Put a staircase in the way"
          body: "Make one temptation slightly more trouble to reach: leave the charger in another room, or delete the saved card. In the pause that this buys, ask what you are really short of. Skip the telling-off either way. If eating, drinking or spending feels beyond your control, a doctor is a good person to tell."
          goal: { title: "Pause before acting on a craving", category: mind, perWeek: 4 }

  - key: N6
    name: "Sensitivity to pressure"
    description: "How easily you feel swamped when a lot happens at once. Published as Vulnerability."
    direction: neutral
    bands:
      - id: low
        fromPercentile: 0
        label: "Cool in a crisis"
        meaning: "You keep a clearer head under pressure than most people do."
        motifs: [lighthouse, tree]
        insight:
          title: "When it all goes wrong, you go quiet"
          body: "The pipe bursts or the system fails, and you find yourself simply doing the next thing. People notice, and start sending the emergencies your way. Since you can cope with nearly any single day, you may be slow to ask whether you should be coping with so many of them."
        action:
          title: "Count the load, since you will not feel it"
          body: "At the weekend, check three plain facts: how you slept, how many meals you ate sitting down and when you last had an idle hour. If two have slipped, hand something back or put it off, even though you could manage."
          goal: { title: "Check my sleep, meals and rest", category: body, perWeek: 1 }
      - id: middle
        fromPercentile: 30
        label: "Wobbles, then copes"
        meaning: "Sudden pressure shakes you about as much as it shakes most people, and then you get to grips with it."
        motifs: [boat, reeds]
        insight:
          title: "First ‘I can’t’, then you do"
          body: "When a problem lands, there is a short stretch in which it seems impossible. Then you make a drink, find one end of it and begin. That first lurch is a poor guide to how things will go, and the replies you send during it are seldom your best."
        action:
          title: "Have a holding line ready"
          body: "Keep a sentence for sudden demands, such as ‘Let me look at this and come back to you in twenty minutes.’ Unless someone is in danger, there is nearly always that long. Practise on small surprises, so that it is there for the large ones."
          goal: { title: "Buy time before I respond", category: career, perWeek: 2 }
      - id: high
        fromPercentile: 70
        label: "Needs room under pressure"
        meaning: "When demands pile up, you feel overwhelmed sooner than most people."
        motifs: [cabin, stepping-stones]
        insight:
          title: "Everything shouts at the same volume"
          body: "With five things due, the unanswered text can feel as urgent as the rent, and choosing between them becomes a sixth thing. You may freeze, then blame yourself for freezing. Given the same tasks one at a time, with nobody hovering, you would probably manage every one."
        action:
          title: "Shrink the world to one line"
          body: "Put both feet on the floor and let out a long breath. Empty every demand on to a sheet of paper, then fold it so that only one shows. Do ten minutes of that. If you cannot choose which, ask someone to choose for you."
          goal: { title: "Work on just one thing for ten minutes", category: mind, perWeek: 4 }
