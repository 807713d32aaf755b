scales:
  - key: A
    name: "Agreeableness"
    description: "How far you put trust, kindness and getting along ahead of pressing your own case. The published scale has the same name. It is not a measure of how good a person you are."
    direction: neutral
    parts: [A1, A2, A3, A4, A5, A6]
    bands:
      - id: very-low
        fromPercentile: 0
        label: "Very tough-minded"
        meaning: "You are far readier than most people to doubt, compete and put your own case first."
        motifs: [lighthouse, waterfall]
        insight:
          title: "You can bear to be disliked"
          body: "You will challenge the bill, refuse the favour and say what the whole meeting was avoiding. That is a rare freedom, and useful to anyone on your side. Its costs are hard to see, because people who feel bruised seldom argue. They just stop bringing you things."
        action:
          title: "Let them have this one"
          body: "In a dealing with someone you will meet again, concede a point that you could have won, and do not mention that you are doing so. Watch how the next exchange between you goes. Goodwill is slow to show up in the accounts, but it does show."
          goal: { title: "Concede a point I could have won", category: social, perWeek: 1 }
      - id: low
        fromPercentile: 10
        label: "Hard-headed and frank"
        meaning: "You are more sceptical, and less concerned with pleasing, than most people."
        motifs: [cairn, lighthouse]
        insight:
          title: "Your kindness has a guest list"
          body: "For your own people you will go a long way. Everyone else gets fair dealing and no particular cushioning. You tend to skip the agreeing noises and go straight to the part you dispute, so someone can leave thinking that you hated a plan you were mostly in favour of."
        action:
          title: "Start with the part you accept"
          body: "Before you raise an objection, say aloud how much you agree with: ‘Yes to nearly all of that. My one problem is the date.’ It is more accurate than the objection alone, and people defend themselves less when they know the size of the attack."
          goal: { title: "Say what I agree with first", category: social, perWeek: 3 }
      - id: middle
        fromPercentile: 30
        label: "Kind, within reason"
        meaning: "You are about as trusting and obliging as most people, and can stand up for yourself."
        motifs: [bridge, tree]
        insight:
          title: "You keep a loose sort of ledger"
          body: "You are glad to help, give way and think the best, so long as it runs roughly both ways. You only notice that you were counting when somebody falls well behind. The ledger has one flaw: you see everything that you put in, and only some of what they do."
        action:
          title: "Look for the entries you missed"
          body: "Choose someone you live or work with, and spend a day watching for things they do that benefit you without announcement. Thank them for one. If the account still looks lopsided after that, you can ask for what you need with a clear mind."
          goal: { title: "Thank someone for unseen effort", category: love, perWeek: 2 }
      - id: high
        fromPercentile: 70
        label: "Warm and obliging"
        meaning: "You are more considerate, trusting and ready to cooperate than most people."
        motifs: [swans, campfire]
        insight:
          title: "‘No problem’ is out before you have checked"
          body: "You take the awkward shift, the middle seat and the smaller half, and mostly you really do not mind. Life around you has less friction in it. Since you make giving look effortless, people cannot tell the favours that cost you nothing from those that cost a great deal."
        action:
          title: "Let the price show"
          body: "When you agree to something that is a real stretch, say so pleasantly: ‘I can, though it means moving my evening, so I couldn’t every week.’ You are still being generous. Decent people would much prefer to know."
          goal: { title: "Be honest about what a favour costs", category: social, perWeek: 1 }
      - id: very-high
        fromPercentile: 90
        label: "Very gentle and giving"
        meaning: "You put other people’s needs and good relations first far more than most do."
        motifs: [swans, wildflowers]
        insight:
          title: "You know what everyone else would like"
          body: "Asked where you want to eat, you find yourself working out where they want to eat. People feel safe with you, and with good reason. But those who love you would like to please you too, and it is hard to do that for someone whose wishes are always the same as theirs."
        action:
          title: "Have a preference out loud"
          body: "Answer one small ‘What would you like?’ with an actual choice, before finding out what anyone else thinks. Leave off the ‘but I’m easy.’ Notice how often the other person looks pleased, or simply relieved to be told."
          goal: { title: "State my own preference first", category: love, perWeek: 3 }

  - key: A1
    name: "Trust"
    description: "How readily you assume that people are honest and mean well. The published scale has the same name."
    direction: neutral
    bands:
      - id: low
        fromPercentile: 0
        label: "Trust has to be earned"
        meaning: "You are slower than most people to take others at their word."
        motifs: [lighthouse, heron]
        insight:
          title: "You listen for the catch"
          body: "An unexpected compliment makes you wonder what is coming next. You may have learnt this for good reasons, and it will have saved you more than once. Wariness has one blind side: you find out when you trusted wrongly, but never when you could safely have trusted and did not."
        action:
          title: "Run a small trial of trust"
          body: "With a person who has given you no cause for doubt, take one small chance. Leave a minor job with them unchecked, or share something slightly personal. See what they do with it. Keep your guard wherever someone has shown that you need it."
          goal: { title: "Take one small chance on someone", category: social, perWeek: 1 }
      - id: middle
        fromPercentile: 30
        label: "Trusts with eyes open"
        meaning: "You give the benefit of the doubt about as readily as most people."
        motifs: [bridge, stepping-stones]
        insight:
          title: "The neighbour gets a key, the caller does not"
          body: "You size people up as you go, and face to face you generally think well of them. Your doubts do their best business where there is little to go on. A short message or a slow reply can acquire a motive that you would never have read into the same person across a table."
        action:
          title: "Think of two dull explanations"
          body: "When someone’s silence or tone begins to look deliberate, come up with two boring reasons for it, like a flat battery or a child with a cold. Hold all three possibilities until you next hear their voice, and see which was nearest."
          goal: { title: "Try an innocent explanation first", category: mind, perWeek: 2 }
      - id: high
        fromPercentile: 70
        label: "Assumes the best of people"
        meaning: "You believe in other people’s good intentions more readily than most."
        motifs: [swans, bridge]
        insight:
          title: "People tend to live up to you"
          body: "You ask a stranger to watch your bag and take an excuse at face value. Being trusted brings out the good in most people, so your view is regularly confirmed. With the occasional exception, you may supply their excuses for them long after your friends have stopped."
        action:
          title: "Make checking a habit, with no hard feelings"
          body: "Adopt one rule for everybody: anything involving money, passwords or a signature gets a night’s sleep and a second look. Because it applies to all, it accuses nobody, and you can go on being open-hearted about everything else."
          goal: { title: "Give a request a second look", category: growth, perWeek: 1 }

  - key: A2
    name: "Plain dealing"
    description: "How far you avoid using tactics or other people to get your way. Published as Morality, though it cannot judge your morals."
    direction: neutral
    bands:
      - id: low
        fromPercentile: 0
        label: "Pragmatic about tactics"
        meaning: "You rule out using an angle or an advantage less firmly than most people, or you answered more frankly."
        motifs: [boat, reeds]
        insight:
          title: "You did not claim to be a saint"
          body: "Most people describe themselves as very straight, so admitting to even a little strategy stands out. Perhaps you notice who likes a compliment, or when to keep a card back. That gets things done. It is best used sparingly, since anyone who once feels handled will start checking your sincere moments too."
        action:
          title: "Try the front door"
          body: "Where you might be tempted to manoeuvre, say just what you want and what is in it for you: ‘I’ll be honest, this would make my week easier.’ See how the result compares. An open request leaves nothing to keep track of, and works again next time."
          goal: { title: "Ask openly for what I want", category: social, perWeek: 2 }
      - id: middle
        fromPercentile: 30
        label: "Fair, with a little tact"
        meaning: "Like most people, you deal fairly and allow yourself the occasional bit of strategy."
        motifs: [bridge, path]
        insight:
          title: "You pick your moment"
          body: "You would not cheat anyone, but you do wait until they have eaten before you ask, and you lead with your best reason. That is ordinary social skill. You generally know when you have gone a step beyond it, by a faint wish that they should not compare notes with anyone."
        action:
          title: "Imagine they could see your working"
          body: "Before you set about persuading someone, ask whether you would be comfortable if they knew exactly how you were going about it. If they would laugh, carry on. If they would feel used, add the piece that you were planning to leave out."
          goal: { title: "Check that my persuading is fair", category: growth, perWeek: 1 }
      - id: high
        fromPercentile: 70
        label: "Straight as a die"
        meaning: "You are firmer than most people in refusing to use others or bend things to your advantage."
        motifs: [path, lighthouse]
        insight:
          title: "You tell the buyer about the scratch"
          body: "An advantage gained by a trick would spoil the prize for you. People sense this and drop their guard. You may lump perfectly honest things in with the tricks, however, such as making your case beforehand or asking a contact for help, and then lose out to someone with a worse idea."
        action:
          title: "Gather support in daylight"
          body: "When you want something to go your way, talk to one of the people concerned ahead of time and tell them that this is what you are doing. ‘I’m hoping you’ll back this, and here is why’ hides nothing and uses nobody."
          goal: { title: "Ask openly for someone’s backing", category: career, perWeek: 1 }

  - key: A3
    name: "Readiness to help"
    description: "How much you look out for other people and enjoy giving them your time. Published as Altruism."
    direction: neutral
    bands:
      - id: low
        fromPercentile: 0
        label: "Helps when asked"
        meaning: "You are less inclined than most people to go looking for ways to help."
        motifs: [heron, cairn]
        insight:
          title: "Nobody said they needed anything"
          body: "If you needed something you would ask, so you take it that others will too, and meanwhile you leave them in peace. You rarely meddle or run yourself ragged. Many people only ever hint, though, and ‘It’s been a bit of a week’ may be as close to asking as they get."
        action:
          title: "Make one offer with edges"
          body: "Offer somebody a specific piece of help that you would not mind giving, with its limits built in: ‘I have half an hour on Thursday if you want a hand with that form.’ It is easy for them to accept and cannot swallow your weekend."
          goal: { title: "Offer one specific bit of help", category: social, perWeek: 1 }
      - id: middle
        fromPercentile: 30
        label: "Glad to lend a hand"
        meaning: "You care about others and make time for them about as much as most people."
        motifs: [bridge, windmill]
        insight:
          title: "You have more kind thoughts than free hands"
          body: "You think of taking soup round, sending the card, asking how the scan went. On a roomy day you do it. On a crowded one the thought slips by, and later it seems too late. What varies is mostly your hurry, since the caring is there either way."
        action:
          title: "Do the two-minute version now"
          body: "When a generous idea occurs to you, shrink it until it can be done on the spot. The visit becomes a voice message, and the long letter becomes three lines. If it already feels overdue, send it anyway, as people seldom mind being remembered late."
          goal: { title: "Act on a kind thought at once", category: love, perWeek: 3 }
      - id: high
        fromPercentile: 70
        label: "First to offer help"
        meaning: "Looking after others comes more readily to you than to most people, and you enjoy it."
        motifs: [campfire, cabin]
        insight:
          title: "You are stacking chairs before anyone asks"
          body: "You see what is needed and your body is already moving. It is one of your real pleasures, and no sacrifice. Being on the other end may be much less comfortable, so the people you have helped for years can be left with a gratitude that they have nowhere to put."
        action:
          title: "Give someone else the pleasure"
          body: "The next time anyone says ‘Can I do anything?’, have an answer. Let them carry the bag or bring the pudding, and say thank you without repaying it. You know how good it feels to be useful, so let them have a turn."
          goal: { title: "Accept an offer of help", category: love, perWeek: 1 }

  - key: A4
    name: "Keeping the peace"
    description: "How far you steer clear of quarrels, sharp words and getting even. Published as Cooperation."
    direction: neutral
    bands:
      - id: low
        fromPercentile: 0
        label: "Willing to answer back"
        meaning: "You are more willing than most people to argue, answer back or settle a score."
        motifs: [waterfall, lighthouse]
        insight:
          title: "The perfect retort arrives on time"
          body: "Other people think of it on the stairs. You tend to think of it at once, and sometimes it gets out. You are hard to walk over, and a row may even leave you refreshed. The other person can be on a slower clock, still turning over one sentence weeks after you considered the air cleared."
        action:
          title: "Leave your best line unsaid"
          body: "In your next disagreement, argue the issue as hard as you like at an ordinary volume, and keep back the one remark that is about them. You will know it by how good it would feel. Without it, they can afford to admit that you are right."
          goal: { title: "Hold back one cutting remark", category: social, perWeek: 2 }
      - id: middle
        fromPercentile: 30
        label: "Peaceable until pushed"
        meaning: "Like most people, you avoid quarrels on the whole and can be sharp when provoked."
        motifs: [reeds, bridge]
        insight:
          title: "You rarely start it"
          body: "You are civil to the civil, and when someone takes a tone, you find that you have one too. It feels like simply returning what was sent. The trouble is that each side tends to return it with a little interest, and both go home certain that the other began it."
        action:
          title: "Reply one notch lower"
          body: "When a message or remark has an edge, answer the content as though it had been put politely. Do it once, as an experiment. Quite often the other person climbs down with relief, and if they do not, you can still be firm."
          goal: { title: "Answer sharpness calmly", category: social, perWeek: 2 }
      - id: high
        fromPercentile: 70
        label: "Steers clear of quarrels"
        meaning: "You are less likely than most people to raise your voice, wound or retaliate."
        motifs: [swans, jetty]
        insight:
          title: "You have very little to take back"
          body: "Shouting and point-scoring are just not in your repertoire, so people can disagree with you and feel safe. Because you object so mildly, though, those who measure seriousness by volume may not realise that you have objected at all."
        action:
          title: "Use words where others use volume"
          body: "With someone you feel safe around, put a label on what matters: ‘I’m saying this calmly, but I feel strongly about it.’ If it slides past, repeat it in the same voice. You can be impossible to miss without being any less gentle."
          goal: { title: "Say when something matters to me", category: social, perWeek: 1 }

  - key: A5
    name: "Modesty"
    description: "How far you play down your own merits. The published scale has the same name. A high score can reflect humility, a low opinion of yourself, or both."
    direction: neutral
    bands:
      - id: low
        fromPercentile: 0
        label: "Happy to take a bow"
        meaning: "You think well of yourself, and say so more readily than most people."
        motifs: [balloon, lighthouse]
        insight:
          title: "You see no point in false modesty"
          body: "When you are good at something you say so, and chances come your way because people know what you offer. You may assume that everyone else would do the same. Some of the ablest people around you never will, and beside your confidence they can go quieter still."
        action:
          title: "Boast on someone else’s behalf"
          body: "Use your ease with praise for a person who has none. In front of people who matter to them, say exactly what they did and why it was good, and leave your own part out. It takes nothing from your standing."
          goal: { title: "Give someone credit in public", category: career, perWeek: 2 }
      - id: middle
        fromPercentile: 30
        label: "Quietly proud"
        meaning: "You rate yourself about as modestly as most people, and like your efforts to be noticed."
        motifs: [tree, lantern]
        insight:
          title: "You hope somebody else will mention it"
          body: "You know when you have done well, and saying so yourself would rather spoil it. So you leave it where it might be found, or slip it inside a complaint about how busy you have been. When nobody picks it up, the sting can take you by surprise."
        action:
          title: "Share it as good news"
          body: "Tell one person who is on your side, simply and with no disguise: ‘I did this, and I’m really pleased.’ Open pleasure is much easier to like than a hint, and it gives them the chance to be glad with you."
          goal: { title: "Tell someone what I am pleased with", category: social, perWeek: 1 }
      - id: high
        fromPercentile: 70
        label: "Slow to claim credit"
        meaning: "You make less of yourself than most people do."
        motifs: [heron, wildflowers]
        insight:
          title: "‘Oh, it was nothing’"
          body: "Praise makes you want to hand it straight on to luck, the team or the recipe. People find you easy to be around, since you are never competing. It is worth knowing which kind of modesty yours is: having no need to say that you did well, or not believing that you did."
        action:
          title: "Let the compliment stand"
          body: "When the next compliment comes, say ‘Thank you’ and close your mouth before the correction gets out. Later, consider for a moment that the speaker might be a reasonable judge. Humility only asks you to be accurate, and that includes the good parts."
          goal: { title: "Accept a compliment as it stands", category: mind, perWeek: 2 }

  - key: A6
    name: "Sympathy"
    description: "How much other people’s hardship moves you, including that of strangers. The published scale has the same name."
    direction: neutral
    bands:
      - id: low
        fromPercentile: 0
        label: "Cool-headed about hardship"
        meaning: "Hard-luck stories sway you less than they sway most people."
        motifs: [cairn, lighthouse]
        insight:
          title: "The sad music does not work on you"
          body: "Faced with an appeal, you want to know what happened and what would actually fix it. You can stay useful around distress that floors other people. From a distance, though, most troubles look simpler than they are, and it is easy to see the choices while missing the circumstances."
        action:
          title: "Get one story at close range"
          body: "When you catch yourself thinking ‘Why don’t they just…’, treat it as a real question. Ask, or read a first-hand account by someone in that position, until you find the obstacle you had not counted. You need not feel anything in particular."
          goal: { title: "Learn what someone is up against", category: growth, perWeek: 1 }
      - id: middle
        fromPercentile: 30
        label: "Touched by trouble nearby"
        meaning: "You feel for people in difficulty about as much as most do, especially when it is close."
        motifs: [bridge, lantern]
        insight:
          title: "A face reaches you when a number cannot"
          body: "You can scroll past a disaster and then be troubled all evening by one old man counting coins at the till. That is how sympathy works for most of us. It comes as a pang, and if there is nothing obvious to do, it fades into a slight guilt."
        action:
          title: "Give the pang somewhere to go"
          body: "Settle on one cause or one person as your patch, and on a small thing you can do for them regularly, like a tin in the food bank box or a knock on a door. When something else tugs at you, let it be your reminder."
          goal: { title: "Do one small thing for my cause", category: social, perWeek: 1 }
      - id: high
        fromPercentile: 70
        label: "Tender-hearted"
        meaning: "Other people’s suffering moves you more than it moves most, even when they are strangers."
        motifs: [lantern, swans]
        insight:
          title: "You take strangers home in your head"
          body: "The person in the doorway is still with you at dinner, and the news can feel like a list of people you have failed. You keep seeing those whom others have learnt to walk past. Yet your hurting does not itself reach them, and too much of it leaves less strength for what would."
        action:
          title: "Trade some watching for doing"
          body: "Swap one session of distressing news for ten minutes of practical care: a message, a small errand, a letter about something you want changed. Then let yourself enjoy the evening. Rest is part of how caring people manage to go on caring."
          goal: { title: "Swap sad scrolling for a kind act", category: mind, perWeek: 2 }
