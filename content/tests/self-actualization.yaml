id: self-actualization
version: 1
revision: 1
title: "Self-actualization"
area: positive
access: premium
icon: flower
minutes: 4
scoring: mean
lead: total
purpose: "Ten signs of a person growing into themselves, from fresh appreciation to a sense of purpose. Which are most alive in you?"
audience: "Any adult."
instructions: "Answer for the person you have been over the last year or so. Nobody has all of these qualities, and the result is more useful if you resist the admirable answer."
recallPeriod: "last year or so"
prompt: "How true is this of you?"
answers:
  scale: likert5
  labels: ["Not at all true", "Slightly true", "Partly true", "Mostly true", "Very true"]

evidence:
  level: research-based
  model: "Characteristics of self-actualization · Kaufman, 2018"
  measures: "Ten qualities that Abraham Maslow described in people who seemed to be making full use of who they were."
  origin: "We wrote these questions ourselves, following a modern study that tested Maslow’s list and found support for ten of its qualities."
  licence: "The questions are Tarn’s own. No published questionnaire is reproduced."
  reliability: "Not measured for these questions."
  sample: "None. Your scores are not compared with other people’s."
  limits:
    - "The ten-part model rests mainly on one study, and has seen little replication."
    - "The familiar pyramid of needs is not supported by the evidence. There is no fixed order of stages, and no summit to reach."
    - "The list reflects one mid-century American view of a good life. Your culture, or you, may prize other things."
    - "Peak moments count towards the total, as they do in the research, though a full life can have few of them."
    - "These qualities are flattering to claim and hard to judge in yourself. The bands are descriptions, and do not rank people."
  sources:
    - citation: "Kaufman (2018). Self-actualizing people in the 21st century. Journal of Humanistic Psychology."
      url: "https://doi.org/10.1177/0022167818809187"

scales:
  - key: total
    name: "Growing into yourself"
    description: "All ten qualities taken together."
    direction: higher-better
    parts: [appreciation, truth-seeking, peak-moments, acceptance, authenticity, equanimity, purpose, humanity, moral-sense, creative-spirit]
    bands:
      - id: low
        from: 1
        label: "Waiting for room to grow"
        meaning: "These qualities have had little space in your life lately."
        motifs: [lantern, stepping-stones]
        insight:
          title: "Put away for later"
          body: "When life is mostly coping or keeping other people happy, questions like ‘What would I love to do?’ can seem faintly ridiculous. The parts of you that would answer haven’t gone anywhere. They often show up as a pang when you see someone else doing the thing."
        action:
          title: "Follow a pang"
          body: "Notice who you envy this week and what exactly for: their ease, their craft, their cause. Treat it as a clue about yourself. Spend fifteen minutes on the humblest version of that thing, and don’t ask yet where it leads."
          goal: { title: "Fifteen minutes on a shelved wish", category: growth, perWeek: 2 }
      - id: middle
        from: 2.9
        label: "Coming into your own"
        meaning: "Several of these qualities are part of your life, and others appear when conditions are kind."
        motifs: [path, wildflowers]
        insight:
          title: "More yourself in some rooms"
          body: "There are probably people or places with whom you are noticeably more curious, honest and alive. Elsewhere a smaller, more careful version takes over. Growth is usually lopsided like this, and it means that the fuller version of you already exists and has an address."
        action:
          title: "Carry one habit across"
          body: "Think of where you feel most like yourself and identify something you do only there, such as asking real questions or trying ideas aloud. Take that one behaviour into a setting where you normally hold back, provided it’s safe to."
          goal: { title: "Bring more of myself to one setting", category: growth, perWeek: 2 }
      - id: high
        from: 3.9
        label: "Living fully as yourself"
        meaning: "Most of these qualities are a regular part of how you live."
        motifs: [tree, birds]
        insight:
          title: "Less time spent on the mirror"
          body: "The odd thing about being fully yourself is how seldom you think about yourself. With less to defend, your attention goes outwards to the work, the view or the person in front of you. You still have petty days, and can probably laugh about them."
        action:
          title: "Be a beginner again"
          body: "A life that fits well can stop stretching you. Put yourself somewhere you are clumsy and unknown, like a first dance class or a conversation in a language you barely speak, and see which of your qualities come along."
          goal: { title: "Do something I’m a beginner at", category: growth, perWeek: 1 }

  - key: appreciation
    name: "Fresh appreciation"
    description: "How far familiar good things keep their power to delight you."
    direction: higher-better
    bands:
      - id: low
        from: 1
        label: "The familiar has faded"
        meaning: "Everyday good things seldom strike you afresh."
        motifs: [lantern, jetty]
        insight:
          title: "The picture you no longer see"
          body: "Somewhere in your home is a thing you were thrilled to get and haven’t looked at for a year. Minds are built to stop reporting whatever stays the same, and tired ones do it faster. Views, meals and even people can slip into the wallpaper."
        action:
          title: "Show an imaginary guest around"
          body: "Walk through your home or street as if with a visitor from two hundred years ago. What would stop them in their tracks? Linger on one answer, whether it’s hot water or oranges in winter, until you feel a flicker of it too."
          goal: { title: "See one ordinary thing as new", category: mind, perWeek: 3 }
      - id: middle
        from: 2.8
        label: "Struck afresh at times"
        meaning: "Familiar things delight you now and again, often after time away from them."
        motifs: [birds, jetty]
        insight:
          title: "It takes an absence"
          body: "Your own bed is glorious after a trip, and breathing through your nose is a marvel after a cold. Within two days both are normal again. The delight is clearly still in you, but it tends to need a gap to get through."
        action:
          title: "Change the frame"
          body: "Enjoy a usual pleasure in an unusual way. Take your morning drink outside, hear a favourite album in the dark or walk your regular loop in the other direction. A small change of setting can do the job of a fortnight away."
          goal: { title: "Enjoy an old pleasure a new way", category: mind, perWeek: 2 }
      - id: high
        from: 4.1
        label: "Never tired of the sunrise"
        meaning: "Good things keep delighting you, however often you meet them."
        motifs: [wildflowers, birds]
        insight:
          title: "‘Look at the moon!’"
          body: "You have said it hundreds of times and meant it every time. Repetition doesn’t seem to wear things out for you, so you need less novelty than many people to feel well supplied. A ripe peach or a familiar laugh can make your afternoon."
        action:
          title: "Let someone know they’re still news"
          body: "When a person you’ve known for ages does the thing you have always liked, say so out loud: ‘I still love how you tell that story.’ People tend to assume that their good points stopped being noticed long ago."
          goal: { title: "Tell someone what still delights me", category: love, perWeek: 2 }

  - key: truth-seeking
    name: "Seeing things as they are"
    description: "How much you want the real picture, even when a kinder one is on offer."
    direction: higher-better
    bands:
      - id: low
        from: 1
        label: "Lets hard facts wait"
        meaning: "You tend to leave uncomfortable facts alone until you have to face them."
        motifs: [cabin, lantern]
        insight:
          title: "Half knowing is tiring"
          body: "There may be a question you don’t ask or a figure you don’t check, because the answer could mean changing something. That buys peace, and sometimes you need it. But steering round a fact requires you to keep remembering exactly where it is."
        action:
          title: "Look now, decide later"
          body: "Make a deal with yourself that finding out doesn’t oblige you to act. Then look at one small thing you’ve been keeping blurry, with something pleasant lined up for afterwards. Any decision can wait until next week."
          goal: { title: "Look at one fact I’ve been avoiding", category: growth, perWeek: 1 }
      - id: middle
        from: 3
        label: "Faces facts in good time"
        meaning: "You usually want the truth, though you come to it more slowly when it is close to home."
        motifs: [path, heron]
        insight:
          title: "Clearer about other people"
          body: "You can see in a minute that a friend’s plan isn’t working. With your own, it may take months, and afterwards you say that deep down you knew. Hope doesn’t blind you, but it does ask for rather a lot of extra evidence."
        action:
          title: "Describe it like a camera"
          body: "Take a situation you have hopes or fears about and list only what a camera would have recorded: what was said, done and dated. Leave out every ‘because’. Then read the list as if a friend had sent it to you."
          goal: { title: "List the bare facts of a situation", category: mind, perWeek: 1 }
      - id: high
        from: 4.1
        label: "Wants the real picture"
        meaning: "You would sooner know the truth than be comforted by a story."
        motifs: [heron, lighthouse]
        insight:
          title: "Bad news can be a relief"
          body: "Vague reassurance makes you more uneasy than a hard fact does. You’re the one who asks what the number actually is, and feels steadier for hearing it. Others may need longer to arrive at something that you were ready to say straight away."
        action:
          title: "Audit a pleasant fact too"
          body: "People who pride themselves on realism can trust grim conclusions more readily than cheerful ones. Once a week, go looking for something that is turning out better than you predicted, and give it the same respect as you would a warning."
          goal: { title: "Find what beat my expectations", category: mind, perWeek: 1 }

  - key: peak-moments
    name: "Peak moments"
    description: "How much your life includes moments of awe or joy that seem to lift you out of yourself."
    direction: neutral
    bands:
      - id: low
        from: 1
        label: "Quiet joys more than peaks"
        meaning: "Overwhelming moments of awe or oneness are rare for you."
        motifs: [tree, windmill]
        insight:
          title: "A nice view is a nice view"
          body: "When others come back from a concert or a mountain talking of being transformed, you may wonder whether they’re exaggerating. Your satisfactions run at a steadier pitch. Maslow himself thought that many deeply fulfilled people were practical sorts who seldom had such moments."
        action:
          title: "Stand near something enormous"
          body: "Spend five quiet minutes with something far larger or older than you: a night sky, an ancient tree, a great roof. Take no photos and expect no revelation. Feeling pleasantly small for a moment is a perfectly good result."
          goal: { title: "Five minutes with something vast", category: mind, perWeek: 1 }
      - id: middle
        from: 2.3
        label: "Lifted once in a while"
        meaning: "You occasionally have moments when life feels larger and clearer than usual."
        motifs: [birds, boat]
        insight:
          title: "They never come when booked"
          body: "The famous view left you thinking about lunch, and then some song in a car park undid you completely. Your big moments tend to arrive sideways, when you’re unhurried and not checking whether you are having one. A packed diary leaves them few ways in."
        action:
          title: "Leave the door ajar"
          body: "Recall the last two times you felt lifted out of yourself, and see what they shared, perhaps dusk, music, water or being alone. Give yourself half an hour in those conditions with no aim, and enjoy it whether or not anything happens."
          goal: { title: "Half an hour somewhere that moves me", category: mind, perWeek: 1 }
      - id: high
        from: 3.8
        label: "No stranger to awe"
        meaning: "Moments of deep joy, awe or connection are a real part of your life."
        motifs: [waterfall, balloon]
        insight:
          title: "And then the washing-up"
          body: "You know those minutes when everything seems to fit and your usual worries look tiny. They are hard to describe without sounding odd, and ordinary life can feel flat just afterwards. What seemed so obvious up there is easily mislaid by Monday."
        action:
          title: "Bring one thing down with you"
          body: "Return in memory to a moment of awe and put what it showed you into a plain sentence, such as ‘I want more time with them.’ Then do something thoroughly practical about that sentence, like making a call or moving an appointment."
          goal: { title: "Act on what a big moment showed me", category: growth, perWeek: 1 }

  - key: acceptance
    name: "Self-acceptance"
    description: "How comfortably you live with your own quirks, appetites and shortcomings."
    direction: higher-better
    bands:
      - id: low
        from: 1
        label: "Learning to accept yourself"
        meaning: "Some parts of yourself are hard for you to look at without shame."
        motifs: [cabin, lantern]
        insight:
          title: "Acceptable once improved"
          body: "You may have a private understanding that you’ll like yourself when you are fitter, calmer or further on. The date keeps moving. In the meantime, hiding the unfinished parts takes a lot of work, and compliments seem meant for someone who hasn’t been properly inspected."
        action:
          title: "Write it like a field guide"
          body: "Describe one of your awkward traits as a naturalist would describe a bird: ‘Goes quiet in large groups. Most active after ten.’ Use no blame and offer no excuse. Read it back and notice how it feels as a plain fact."
          goal: { title: "Describe a trait without blame", category: mind, perWeek: 2 }
      - id: middle
        from: 2.6
        label: "Mostly at ease with yourself"
        meaning: "You accept many of your imperfections, while a few still make you wince."
        motifs: [reeds, bridge]
        insight:
          title: "The flaws you don’t joke about"
          body: "You’ll cheerfully tell anyone that you’re hopeless with directions. Then there are one or two other things that never make it into the comedy routine, and teasing that strays near them stings for days. Those usually sit right beside something you care about very much."
        action:
          title: "Find the other side of the coin"
          body: "Take a trait that still embarrasses you and look for what comes bundled with it. Thin skin often arrives with tact, and stubbornness with loyalty. Watch for one moment this week when the same trait does you or someone else a good turn."
          goal: { title: "Spot a flaw doing some good", category: growth, perWeek: 1 }
      - id: high
        from: 4
        label: "Comfortable in your skin"
        meaning: "You can see your shortcomings clearly and still be on good terms with yourself."
        motifs: [tree, campfire]
        insight:
          title: "‘Yes, I do that’"
          body: "When someone points out one of your habits, you can often just agree. It tends to end the argument rather abruptly. Because a fault doesn’t threaten your whole standing with yourself, you are free to look at it, and people relax about their own around you."
        action:
          title: "Check who pays for a quirk"
          body: "Among the habits you’ve made peace with, is there one that someone else tidies up after, such as lateness or bluntness? Without going back on liking yourself, make one small adjustment this week purely for that person’s comfort."
          goal: { title: "Soften one habit for someone’s sake", category: social, perWeek: 1 }

  - key: authenticity
    name: "Being true to yourself"
    description: "How closely what you say and do matches what you really think and want."
    direction: higher-better
    bands:
      - id: low
        from: 1
        label: "Adapts to fit the company"
        meaning: "You often present the version of yourself that the situation seems to want."
        motifs: [reeds, lantern]
        insight:
          title: "Tired from being agreeable"
          body: "You hear yourself praising a film you disliked, and get home from a pleasant evening strangely drained. Reading a room and matching it is a real skill, and in some places it keeps you safe. Used everywhere, it can leave you feeling liked without feeling known."
        action:
          title: "Own one small preference"
          body: "With someone easy-going, answer a low-stakes question truthfully where you’d usually say ‘I don’t mind.’ Choose the restaurant, or admit that the series bored you. Then watch what actually happens to their face, which is usually very little."
          goal: { title: "State one real preference", category: social, perWeek: 3 }
      - id: middle
        from: 2.8
        label: "Yourself in safe company"
        meaning: "You are mostly true to yourself, and edit more when approval matters."
        motifs: [campfire, reeds]
        insight:
          title: "Someone still gets the edit"
          body: "With most people you’re recognisably you. Then a certain boss, parent or impressive friend walks in, and your laugh changes. Some of that is ordinary manners. You can tell when it has gone further, because you replay the conversation afterwards with your real lines put back."
        action:
          title: "Skip one false nod"
          body: "Next time you’re with someone you tend to perform for, leave out a single piece of pretend agreement. There’s no need to argue. ‘I’m not sure I see it that way’, or just an interested silence, keeps you in one piece."
          goal: { title: "Leave out one pretend agreement", category: social, perWeek: 2 }
      - id: high
        from: 4.1
        label: "The same all the way through"
        meaning: "Your words and choices reflect who you are, even under pressure."
        motifs: [lighthouse, tree]
        insight:
          title: "Your worlds could meet"
          body: "Seat your relatives, colleagues and oldest friends at one table, and they would all describe the same person. That spares you a lot of upkeep. You have probably lost the odd opportunity by declining to pretend, and probably don’t lie awake over it."
        action:
          title: "Update your own portrait"
          body: "‘That’s just not me’ can go out of date. Find something you ruled out years ago, like dancing, poetry or asking for help, and give it one fair try. Being true to yourself includes the self who has changed since then."
          goal: { title: "Retry something I once ruled out", category: growth, perWeek: 1 }

  - key: equanimity
    name: "Equanimity"
    description: "How well you keep your inner footing through life’s ups and downs."
    direction: higher-better
    bands:
      - id: low
        from: 1
        label: "Feels every bump"
        meaning: "Your sense of being all right rises and falls with events."
        motifs: [jetty, reeds]
        insight:
          title: "As good as your last email"
          body: "One kind word and life is wonderful, then a plan collapses and it all looks doubtful. Living so close to events makes you responsive and rarely dull. It’s also exhausting, since anyone with your phone number gets a say in how your day goes."
        action:
          title: "Keep one thing the same"
          body: "Choose a five-minute ritual, such as a turn round the block or tea at the same window, and keep it on triumphant days and dreadful ones alike. Over time it becomes a spot in your life that the news doesn’t reach."
          goal: { title: "Keep my steadying ritual", category: mind, perWeek: 6 }
      - id: middle
        from: 2.6
        label: "Wobbles, then steadies"
        meaning: "Upsets shake you for a while before your perspective returns."
        motifs: [boat, reeds]
        insight:
          title: "Perspective comes by morning"
          body: "At six in the evening it’s a disaster, and by breakfast it’s a nuisance with three possible fixes. You reliably get there. The risky part is the gap, when you may cancel, resign or declare things in your head, and occasionally out loud."
        action:
          title: "Guess the expiry date"
          body: "When something throws you, estimate when it will have stopped mattering: Friday, next month, next year. Put a note in your calendar for that day. As the notes come round, you’ll learn how long your storms really last."
          goal: { title: "Put an expiry date on an upset", category: mind, perWeek: 2 }
      - id: high
        from: 3.9
        label: "Steady through ups and downs"
        meaning: "You stay fundamentally steady whether things go well or badly."
        motifs: [boat, lighthouse]
        insight:
          title: "The face people check"
          body: "When the flight is cancelled or the results are late, people glance at you to see how bad it is. You do feel things, but there’s a layer underneath that stays put. To someone in full distress, that calm can occasionally look like not minding."
        action:
          title: "Join them before you steady them"
          body: "The next time someone is rattled, keep ‘It’ll be fine’ in your pocket for two minutes. First say what is rotten about their situation, and mean it. Your steadiness is far easier to borrow once they know you have understood."
          goal: { title: "Acknowledge before I reassure", category: social, perWeek: 2 }

  - key: purpose
    name: "Sense of purpose"
    description: "How strongly you feel that you have something of your own to contribute."
    direction: higher-better
    bands:
      - id: low
        from: 1
        label: "Purpose still unwritten"
        meaning: "No larger task or cause is calling to you at present."
        motifs: [boat, lantern]
        insight:
          title: "No letter has arrived"
          body: "People with a calling can make it sound as though they were sent for. If nothing has sent for you, it’s easy to feel left out. Ask them how it began, though, and the story is often a favour or a stopgap that they slowly came to care about."
        action:
          title: "Start from what bothers you"
          body: "For a week, catch each time you think ‘Somebody should sort that out.’ Take the most local example and give it half an hour, or find whoever is already on the case and offer a hand. Call it an experiment."
          goal: { title: "Help with something that bothers me", category: growth, perWeek: 1 }
      - id: middle
        from: 2.6
        label: "A direction taking shape"
        meaning: "You have some sense of what you are here to do, though it doesn’t yet steer your days."
        motifs: [path, stepping-stones]
        insight:
          title: "A thread you can half see"
          body: "Look back and certain things keep recurring. Wherever you go, you end up teaching, or mending, or getting people to talk. You might feel shy of calling that a purpose, and while it has no name it is easily crowded out by whatever is due tomorrow."
        action:
          title: "Draft it in pencil"
          body: "Complete the line ‘I seem to be someone who helps…’ in ten words or fewer. It only has to hold for a month. Each week, let it settle one small decision about what you take on or turn down."
          goal: { title: "Let my purpose guide one choice", category: growth, perWeek: 1 }
      - id: high
        from: 4
        label: "Has a life’s work"
        meaning: "A task or cause larger than yourself gives your life direction."
        motifs: [path, lighthouse]
        insight:
          title: "It sorts your choices for you"
          body: "Decisions that tie other people in knots can be quite simple for you, since one option serves the thing you care about and the other doesn’t. The difficulty is that such work is never finished. An idle afternoon may feel like letting someone down."
        action:
          title: "Take an hour of no use"
          body: "Once a week, do something that advances nothing: a silly film, a potter round the shops, a game. If you mean to keep at your work for decades, the person doing it needs a life that is wider than the work."
          goal: { title: "Spend an hour on nothing useful", category: mind, perWeek: 1 }

  - key: humanity
    name: "Care for humanity"
    description: "How far your goodwill reaches to people you will never know."
    direction: higher-better
    bands:
      - id: low
        from: 1
        label: "Cares close to home"
        meaning: "Your concern goes mainly to people you know, and less to humanity at large."
        motifs: [cabin, campfire]
        insight:
          title: "You need a face"
          body: "Appeals on behalf of millions may leave you cold, though you would turn out at midnight for someone you know. Care that stays near home is still care, and often the practical kind. Strangers simply tend not to become real to you until they have a story."
        action:
          title: "Meet one faraway life"
          body: "Read or listen to a single first-hand account of an ordinary day somewhere very different from yours. Skip the statistics. Look out for one detail that could have come from your own home, like a child refusing breakfast."
          goal: { title: "Hear one stranger’s story", category: growth, perWeek: 1 }
      - id: middle
        from: 2.8
        label: "Wishes the world well"
        meaning: "You feel for people beyond your own circle, and sometimes act on it."
        motifs: [bridge, birds]
        insight:
          title: "Moved, and then it’s dinner time"
          body: "A story catches you, you feel you really must do something, and then your own life needs attending to. By the weekend there’s a different story. The goodwill is sincere, but spread across every trouble in the world it can end up as vague guilt."
        action:
          title: "Adopt one corner"
          body: "Settle on a single cause for the next three months and give it a small, regular amount of time. When other appeals tug at you, wish them well and remember that you have a patch. Other people are covering theirs."
          goal: { title: "Give a little time to my one cause", category: social, perWeek: 1 }
      - id: high
        from: 4.1
        label: "Kin to everyone"
        meaning: "You feel a real bond with people in general and want to do them good."
        motifs: [campfire, bridge]
        insight:
          title: "Nobody is quite a stranger"
          body: "You can look round a bus and feel a rush of fondness for everyone on it, each with their shopping and their troubles. It makes you generous without much effort. It also means that the news is always, in a sense, about your relatives."
        action:
          title: "Trade some watching for helping"
          body: "Swap one session of reading about suffering for a piece of help whose result you can see, such as a shift, a lift or a letter. A wide heart lasts longer when it regularly gets to witness something improving."
          goal: { title: "Swap news time for hands-on help", category: social, perWeek: 1 }

  - key: moral-sense
    name: "Moral sense"
    description: "How clearly you sense for yourself what is right. It says nothing about how good a person you are."
    direction: higher-better
    bands:
      - id: low
        from: 1
        label: "Seeks views on what is right"
        meaning: "You are often unsure of your own sense of right and wrong until you have checked it."
        motifs: [lantern, path]
        insight:
          title: "Everyone sounds convincing"
          body: "In a tricky situation you can see each side so well that whoever spoke last seems right. That makes you slow to condemn, which is a virtue. Now and then, though, you realise that you had felt uneasy from the start and let yourself be talked out of it."
        action:
          title: "Consult yourself first"
          body: "Before asking anyone’s view on a question of fairness, record your own first answer in a line, however faint it is. Then gather opinions as usual. Look back a week later to see how that first answer has held up."
          goal: { title: "Note my own view before asking", category: growth, perWeek: 1 }
      - id: middle
        from: 3
        label: "Sure on big moral questions"
        meaning: "You know where you stand on plain questions, and hesitate over grey ones."
        motifs: [cairn, path]
        insight:
          title: "It’s the small print that’s hard"
          body: "You would never take a wallet. But should you pass on that bit of gossip, or let the colleague’s rounding-up go by? In cases like these your conscience tends to murmur, and it’s easily drowned out when everyone else seems comfortable and time is short."
        action:
          title: "Put the absent person in the room"
          body: "When something feels slightly off, imagine that the person most affected is standing beside you, listening. If you’d change your words or your plan, that’s your answer. ‘Let me think about it’ will buy you the minute you need."
          goal: { title: "Picture who a choice affects", category: growth, perWeek: 2 }
      - id: high
        from: 4.2
        label: "A clear inner compass"
        meaning: "You quickly sense what you believe is right, without needing to be told."
        motifs: [lighthouse, cairn]
        insight:
          title: "You know before you know why"
          body: "A proposal can be legal, popular and nicely presented, and something in you still says no. The reasons turn up afterwards. That signal has probably kept you out of some shabby things, though it feels just as certain on the occasions when you’re missing a fact."
        action:
          title: "Ask one question before the verdict"
          body: "When someone’s conduct strikes you as wrong, find out one more thing about their situation before you settle your view. ‘What were they up against?’ is a good start. A sound compass works even better with a fuller map."
          goal: { title: "Get one more fact before I judge", category: social, perWeek: 2 }

  - key: creative-spirit
    name: "Creative spirit"
    description: "How much play and invention you bring to whatever you do, artistic or not."
    direction: higher-better
    bands:
      - id: low
        from: 1
        label: "Follows the recipe"
        meaning: "You usually do things the established way, with little urge to play about."
        motifs: [windmill, cairn]
        insight:
          title: "‘I’m not the creative type’"
          body: "Many people reach that conclusion at school, on the evidence of one drawing. Since then you may have found real comfort in methods that work. The spirit meant here has little to do with art, though. It is any moment of ‘I wonder what happens if…’"
        action:
          title: "Meddle with something small"
          body: "In something you make often, be it a sandwich, a playlist or a birthday message, alter a single element on a whim. Keep the stakes so low that a flop would be funny. The point is the second of not knowing how it will turn out."
          goal: { title: "Try one small variation", category: growth, perWeek: 2 }
      - id: middle
        from: 2.6
        label: "Playful when there’s time"
        meaning: "Your inventive side comes out when you feel relaxed and unwatched."
        motifs: [boat, balloon]
        insight:
          title: "Kept for special occasions"
          body: "Give you a free afternoon or a child to amuse, and out come the ideas. Once something matters or someone is assessing it, you revert to the safe version. So the parts of life where you spend most time may see least of your invention."
        action:
          title: "Do the silly draft first"
          body: "Before a serious task, take three minutes to sketch a version you would never show anyone: the report as a fairy tale, the dinner all in one colour. Then do it properly, and see if one scrap deserves to stay."
          goal: { title: "Start a task with a playful draft", category: career, perWeek: 2 }
      - id: high
        from: 4
        label: "Inventive in most things"
        meaning: "Play and invention run through most of what you do."
        motifs: [balloon, wildflowers]
        insight:
          title: "Your fingerprints are on it"
          body: "People can tell which parcel you wrapped and which message you wrote. You treat instructions as an opening offer, and dull jobs become games without your meaning them to. Where there’s no room at all to do things your way, you wilt rather quickly."
        action:
          title: "Hand someone else the crayons"
          body: "Invite a person who calls themselves uncreative to make something with you, and let them take the lead. Say yes to their first idea even if you have a better one. You’ll end up somewhere you wouldn’t have gone alone."
          goal: { title: "Make something with someone", category: social, perWeek: 1 }

items:
  - { scale: appreciation, text: "I catch myself enjoying my own neighbourhood as a visitor might." }
  - { scale: acceptance, text: "I can think about my weak points without squirming." }
  - { scale: purpose, text: "I could tell you what I want my life to count for." }
  - { scale: truth-seeking, text: "I would sooner hear an unwelcome fact than a comforting story." }
  - { scale: creative-spirit, text: "I put my own twist on ordinary things, like meals or messages." }
  - { scale: equanimity, text: "When plans fall apart, something in me stays steady." }
  - { scale: humanity, text: "What happens to people I will never meet matters to me personally." }
  - { scale: authenticity, text: "The opinions I voice are the ones I really hold." }
  - { scale: peak-moments, text: "I have moments of joy so complete that I forget myself entirely." }
  - { scale: moral-sense, text: "I can sense that something is wrong even when the rules allow it." }
  - { scale: acceptance, text: "Being teased about my faults leaves me ashamed for days.", reverse: true }
  - { scale: creative-spirit, text: "I play around with a task just to see what else it could become." }
  - { scale: appreciation, text: "Good things stop registering with me once I am used to them.", reverse: true }
  - { scale: humanity, text: "Looking at a crowd of strangers, I feel warmly towards them." }
  - { scale: truth-seeking, text: "I avoid looking into things when I suspect I will dislike the answer.", reverse: true }
  - { scale: purpose, text: "There is something bigger than me that I would gladly give years to." }
  - { scale: peak-moments, text: "Music, nature or love sometimes overwhelms me with awe." }
  - { scale: authenticity, text: "I put on a different self to win people’s approval.", reverse: true }
  - { scale: moral-sense, text: "In a tricky situation, I need others to tell me what the decent thing is.", reverse: true }
  - { scale: equanimity, text: "One setback can make my whole life look bleak.", reverse: true }
  - { scale: truth-seeking, text: "I check whether something is true even when I would love to believe it." }
  - { scale: appreciation, text: "Simple things, like warm bread or a friend’s voice, delight me as much as ever." }
  - { scale: purpose, text: "I drift along with little sense of what I have to offer.", reverse: true }
  - { scale: acceptance, text: "I feel a certain fondness for my own oddities." }
  - { scale: humanity, text: "I go out of my way to benefit people outside my own circle." }
  - { scale: creative-spirit, text: "I stick to the standard method even when I am free to experiment.", reverse: true }
  - { scale: equanimity, text: "I can wait for important news without losing my peace of mind." }
  - { scale: moral-sense, text: "My conscience gives me a clear answer when I need one." }
  - { scale: authenticity, text: "My big choices reflect who I am, even when they puzzle other people." }
  - { scale: peak-moments, text: "Now and then, for a few minutes, the whole of life seems to make sense." }
