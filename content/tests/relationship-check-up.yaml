id: relationship-check-up
version: 1
revision: 1
title: "Relationship check-up"
area: family_love
access: premium
icon: heart
minutes: 5
scoring: mean
lead: total
purpose: "Ten sides of life with your partner, from trust and spark to how you argue and whether you feel safe."
audience: "Adults who have been in a relationship for a few months or more, living together or apart."
instructions: "Answer on your own, somewhere private, for how things have really been. A few questions ask whether you feel safe. If your partner can see this phone or your account, and that could put you at risk, leave the test for now. Helplines are listed in Settings."
recallPeriod: "last three months"
prompt: "In our relationship lately…"
answers:
  scale: likert5
  labels: ["Never", "Rarely", "Sometimes", "Often", "Almost always"]

evidence:
  level: research-based
  model: "Components of relationship quality · Fletcher and others, 2000"
  measures: "How good the relationship feels to you in six ways, three patterns in how you disagree, and whether you feel safe."
  origin: "We wrote these questions ourselves, drawing on research into relationship quality, satisfaction and couples’ communication. The overall score and the questions on feeling safe are our own arrangement."
  licence: "The questions are Tarn’s own. No published questionnaire is reproduced."
  reliability: "Not measured for these questions."
  sample: "None. You are not compared with other couples, and the bands are descriptions, not tested cut-offs."
  limits:
    - "This test cannot detect or rule out abuse. If you are ever afraid of your partner, that matters more than any score."
    - "It cannot predict a break-up or tell you whether to stay."
    - "It is one person’s view, and a recent row or a good weekend can move it."
    - "Couples differ in how much passion, talk and planning they want. A lower score is only a problem if it is one for you."
  sources:
    - citation: "Fletcher, Simpson & Thomas (2000). The measurement of perceived relationship quality components: a confirmatory factor analytic approach. Personality and Social Psychology Bulletin, 26, 340–354."
      url: "https://doi.org/10.1177/0146167200265007"
    - citation: "Funk & Rogge (2007). Testing the ruler with item response theory. Journal of Family Psychology, 21, 572–583."
      url: "https://doi.org/10.1037/0893-3200.21.4.572"
    - citation: "Crenshaw, Christensen, Baucom, Epstein & Baucom (2017). Revised scoring and improved reliability for the Communication Patterns Questionnaire. Psychological Assessment, 29, 913–925."
      url: "https://doi.org/10.1037/pas0000385"

scales:
  - key: total
    name: "The relationship overall"
    description: "Contentment, commitment, intimacy, trust, spark and feeling understood, taken together. Feeling safe is scored separately and comes before all of them."
    direction: higher-better
    parts: [satisfaction, commitment, intimacy, trust, passion, responsiveness]
    bands:
      - id: low
        from: 1
        label: "A hard season together"
        meaning: "The relationship is giving you little of what you hope for at present."
        motifs: [lantern, cabin]
        insight:
          title: "Taking the long way round"
          body: "You may catch yourself lingering at work, or going quiet when friends talk about their partners. Being unhappy in a couple is a particular kind of tiring, because the place meant for recovering is the thing you need to recover from. A score cannot say what should happen next, and you need not know yet."
        action:
          title: "Find somewhere to think aloud"
          body: "Spend an hour with someone who can listen without pushing you to stay or go: a level-headed friend, or a counsellor you see by yourself. Start with how you have been feeling, and let decisions wait."
          goal: { title: "An hour with someone who listens", category: social, perWeek: 1 }
      - id: middle
        from: 3
        label: "Good parts and thin patches"
        meaning: "Some sides of the relationship nourish you, while others have worn thin."
        motifs: [bridge, reeds]
        insight:
          title: "It depends which day you are asked"
          body: "On Sunday you could not imagine anyone better, and by Wednesday you feel like colleagues with a shared diary. Nothing may seem urgent, which is how a thin patch can last for years. The gap between your highest and lowest parts tells you more than this average does."
        action:
          title: "Study your good days"
          body: "For a couple of weeks, take a private moment each evening to ask how the relationship felt and what kind of day it was. Look for what the better ones share. It may be as plain as sleep, a walk or eating at the same time."
          goal: { title: "Reflect on what made today good or hard", category: mind, perWeek: 4 }
      - id: high
        from: 4.1
        label: "Much that you value together"
        meaning: "You rate most sides of the relationship warmly, though no score here outweighs ever feeling afraid."
        motifs: [swans, wildflowers]
        insight:
          title: "Made of very small things"
          body: "Asked what is good about it, you might struggle to name anything grand. It is the cup of tea that appears, or the look across a dull party. Strong feeling can sit beside real problems, so give your separate results on disagreements and feeling safe their own weight."
        action:
          title: "Keep the rest of your life watered"
          body: "An absorbing relationship can gradually become your only one. Give some time each week to a friend or an interest that was yours before. It is good for you in itself, and no single person can be everything."
          goal: { title: "Time for my own friends or interests", category: social, perWeek: 1 }

  - key: safety
    name: "Feeling safe"
    description: "How free you are from fear, control and harm in the relationship. Any one answer here can matter, whatever the score."
    direction: higher-better
    bands:
      - id: low
        from: 1
        label: "Living with fear or control"
        meaning: "Your answers describe fear, control or harm that is frequent or takes several forms, and you deserve support."
        motifs: [lighthouse, cabin]
        support: partner-fear
        insight:
          title: "You did not cause this"
          body: "You may plan your words, your route and your day around another person’s reactions, and still love them. Nothing you have done earns being frightened, controlled or hurt, and better communication on your part is not the remedy. Domestic abuse helplines are confidential, and they listen whether or not you want to leave."
        action:
          title: "Reach help from a safe phone"
          body: "When you are alone, contact a confidential domestic abuse helpline on a device your partner cannot check. They can help you plan for safety, which matters especially before leaving. Keep these results and any plans from your partner. In immediate danger, call the emergency number."
          goal: { title: "Check in with someone I trust", category: social, perWeek: 2 }
      - id: middle
        from: 4.5
        label: "Not always feeling safe"
        meaning: "At least one of your answers describes fear, control or harm, which matters even if it is rare."
        motifs: [lantern, lighthouse]
        support: partner-fear
        insight:
          title: "Once in a while still counts"
          body: "Most days may be fine, which makes it tempting to file the other times under stress or drink. Yet a single frightening evening can change what you dare to say for months. You do not need bruises, certainty or a name for it to speak to a confidential domestic abuse helpline."
        action:
          title: "Let one safe person know"
          body: "Describe what happened, without softening it, to a confidential helpline, your doctor or a friend who will keep it private. Use a phone that only you see. You need not raise any of this with your partner. If you are ever in danger, ring the emergency services."
          goal: { title: "Keep in touch with a trusted person", category: social, perWeek: 1 }
      - id: high
        from: 4.8
        label: "No fear reported"
        meaning: "You reported no fear, control or harm on these four questions."
        motifs: [tree, cabin]
        insight:
          title: "What safety is like"
          body: "Feeling safe mostly goes unnoticed: you come home late, say no or spend your own money without rehearsing an explanation. Four questions cannot cover everything, though. If something they missed leaves you uneasy, trust that, and know that a confidential domestic abuse helpline will take it seriously."
        action:
          title: "Stay within reach of your people"
          body: "Keep up regular, private contact with someone outside the relationship, the sort who would notice if you went quiet. Be that person for them too. Should either of you ever feel afraid at home, a confidential helpline is a good first call."
          goal: { title: "Have a one-to-one with a friend", category: social, perWeek: 1 }

  - key: satisfaction
    name: "Contentment"
    description: "How much you enjoy the relationship as it is from day to day."
    direction: higher-better
    bands:
      - id: low
        from: 1
        label: "Unhappy with how things are"
        meaning: "Time with your partner disappoints you more often than it lifts you."
        motifs: [cabin, path]
        insight:
          title: "Watching other couples"
          body: "Two people laugh over a shopping trolley and it stays with you all afternoon. You may have lowered your hopes so gradually that you only feel the gap at moments like that. Your unhappiness is worth taking seriously even if you cannot point to one large reason."
        action:
          title: "Name what is missing"
          body: "On a walk by yourself, finish the sentence ‘I would be happier if…’ as many ways as you can. Sort the answers into what you once had here, what you never had, and what belongs to other parts of your life."
          goal: { title: "Take a walk to think about what I need", category: mind, perWeek: 1 }
      - id: middle
        from: 3
        label: "Content enough as a couple"
        meaning: "The relationship is often pleasant, and sometimes you wish for more."
        motifs: [jetty, windmill]
        insight:
          title: "Same sofa, separate screens"
          body: "An evening goes by agreeably and leaves no trace. You would not call anything wrong, and yet you remember when you used to save things up to tell each other. Often the relationship is simply getting what is left after everything else has had its turn."
        action:
          title: "Ask for a better hour"
          body: "Suggest moving some of your time together to when you both still have energy: breakfast out, a lunchtime call, Saturday morning before the errands. Agree that bills and arrangements are off the agenda for that hour."
          goal: { title: "Spend a wide-awake hour together", category: love, perWeek: 1 }
          confronts: true
      - id: high
        from: 4.25
        label: "Glad to be together"
        meaning: "Ordinary time with your partner is a regular source of happiness."
        motifs: [wildflowers, campfire]
        insight:
          title: "Even the errands are all right"
          body: "A delayed train or a trip to the tip is tolerable, even fun, if the two of you are on it together. You do not need an occasion. That kind of gladness is so quiet that whole months of it can pass without being noticed."
        action:
          title: "Catch it while it is happening"
          body: "In the middle of some unremarkable good moment, stop for ten seconds and take it in: the room, the light, what was just said. These are the days that people later wish they could remember in more detail."
          goal: { title: "Savour an ordinary good moment", category: mind, perWeek: 3 }

  - key: commitment
    name: "Commitment"
    description: "How far you want and expect the relationship to be part of your future."
    direction: neutral
    bands:
      - id: low
        from: 1
        label: "Unsure about staying"
        meaning: "You often picture a future that does not include this relationship."
        motifs: [path, lantern]
        insight:
          title: "Hesitating over next year’s tickets"
          body: "Someone proposes a plan for many months away and you hear yourself being vague. Perhaps you have looked at flats you had no intention of renting. Doubt like this can be a response to a bad stretch or a settled truth, and having it does not make you disloyal."
        action:
          title: "Try on each future for a day"
          body: "Privately, go through one day imagining that you have decided to stay, and another imagining that you have decided to go. Act on neither. Just notice where the relief is, where the grief is, and what you would need in each case."
          goal: { title: "Quiet time to think about my future", category: growth, perWeek: 1 }
      - id: middle
        from: 3
        label: "Committed, with questions"
        meaning: "You mostly see a future together, with some things still to be settled."
        motifs: [stepping-stones, bridge]
        insight:
          title: "Sometimes ‘when’, sometimes ‘if’"
          body: "You talk about the future in both ways, depending on the week. In a newer relationship that is simply good sense. In a longer one, the hesitation often gathers around a single open question, such as children, money or where to live, while the rest feels sure."
        action:
          title: "Compare pictures of next year"
          body: "Invite your partner to describe an ordinary weekday a year from now, as they would like it to be, and then describe yours. Treat the differences as things to be curious about. Nothing has to be decided in one sitting."
          goal: { title: "Talk about a hope for our future", category: love, perWeek: 1 }
          confronts: true
      - id: high
        from: 4.5
        label: "In it for the long haul"
        meaning: "Your plans and hopes take it as given that you will be together."
        motifs: [tree, path]
        insight:
          title: "Already picturing the two of you old"
          body: "A bad week does not reopen the question for you. That frees you to plant slow things, such as savings, gardens and friendships with each other’s families. Loyalty this strong is best spent where it is returned, and it never obliges you to put up with being mistreated."
        action:
          title: "Bring your reasons up to date"
          body: "You chose this person on the evidence of some time ago. Think back over the past seven days as if you were choosing now, and count what troubled you as honestly as what made you glad. It keeps commitment a living decision, made with your eyes open."
          goal: { title: "Look honestly at our week together", category: love, perWeek: 1 }

  - key: intimacy
    name: "Intimacy"
    description: "How much of your inner lives you and your partner share."
    direction: higher-better
    bands:
      - id: low
        from: 1
        label: "Living parallel lives"
        meaning: "You and your partner seldom share what is going on inside."
        motifs: [bridge, lantern]
        insight:
          title: "Lonely in company"
          body: "You know each other’s schedules and very little about each other’s thoughts. You might learn how your partner feels about their job by overhearing them tell somebody else. Such distance usually builds one unmentioned thing at a time, and sometimes there were good reasons for not mentioning them."
        action:
          title: "Propose ten minutes with no admin"
          body: "Ask your partner to try a short daily swap: each of you names one thing that has been on your mind, apart from the relationship and the to-do list. The listener only asks questions. Expect it to feel stiff the first few times."
          goal: { title: "Swap what is on our minds", category: love, perWeek: 3 }
          confronts: true
      - id: middle
        from: 2.75
        label: "Close when you make time"
        meaning: "You can talk deeply, though daily life often keeps you on the surface."
        motifs: [jetty, campfire]
        insight:
          title: "It takes a long drive"
          body: "Give the two of you a motorway or the second night of a holiday and out it all comes, and you wonder why you do not talk like this more. The ability is intact. In between, each of you is working from a slightly out-of-date version of the other."
        action:
          title: "Ask something you cannot predict"
          body: "Over a meal, put a question to your partner whose answer you honestly do not know. What are they dreading this month? What have they changed their mind about? Be ready to answer it yourself."
          goal: { title: "Ask my partner a fresh question", category: love, perWeek: 2 }
          confronts: true
      - id: high
        from: 4
        label: "Each other’s confidants"
        meaning: "You and your partner know a great deal of each other’s private thoughts."
        motifs: [swans, lantern]
        insight:
          title: "It has not happened until you have told them"
          body: "Something odd occurs at work and you are already composing the account. Your partner gets the half-formed ideas and the unflattering feelings too. Knowing someone so well has one trap in it, which is being so sure how their sentence ends that you stop listening."
        action:
          title: "Watch for what is new"
          body: "Listen this week as though you had met only recently, and see if you can spot one way your partner has changed: a taste, a worry, an opinion. People keep moving, however well they are known."
          goal: { title: "Notice something new about my partner", category: love, perWeek: 1 }

  - key: trust
    name: "Trust"
    description: "How far you can rely on your partner’s word and loyalty."
    direction: higher-better
    bands:
      - id: low
        from: 1
        label: "Hard to rely on your partner"
        meaning: "You often doubt what your partner says or whether they will come through."
        motifs: [lighthouse, stepping-stones]
        insight:
          title: "Always holding a plan B"
          body: "They say they will be there, and you work out what you will do if they are not. Listening for the detail that does not fit is exhausting. Whether the doubt began with something they did or with an older hurt, you cannot make it go by ordering yourself to trust."
        action:
          title: "Separate what you know from what you fear"
          body: "With a friend or counsellor of your own, go through one doubt in two parts: what you have seen for yourself, and what you have filled in. You may find less than you feared, or that your judgement deserves more credit."
          goal: { title: "Think a doubt through with a friend", category: mind, perWeek: 1 }
      - id: middle
        from: 3
        label: "Trusts a partner, with doubts"
        meaning: "You rely on your partner in some things, and feel less sure about others."
        motifs: [cairn, bridge]
        insight:
          title: "You know which promises to discount"
          body: "You might trust them with your life and not with posting a letter, or with money and not with a secret. So you have quietly learned to translate ‘I’ll sort it.’ Working around the weak spot keeps the peace, and leaves a little resentment each time."
        action:
          title: "Make one agreement exact"
          body: "Tell your partner about a small thing you would love to stop checking on, and agree precisely what will happen and by when. Offer one in return. Then hold back the reminders, so that the promise has a chance to be kept."
          goal: { title: "Make and keep one small agreement", category: love, perWeek: 1 }
          confronts: true
      - id: high
        from: 4.5
        label: "Takes a partner at their word"
        meaning: "You find your partner honest and dependable, and seldom think to check."
        motifs: [tree, cairn]
        insight:
          title: "All the things you never wonder"
          body: "Their phone buzzes and you do not look up. They are late and you blame the buses. Trust shows mainly as thoughts you are spared, and it was probably built from hundreds of dull occasions on which they did what they said."
        action:
          title: "Clear a promise of your own"
          body: "Think of something minor that you willingly said you would do and have let slide, like the booking or the wobbly shelf. Get it done without announcement. Being dependable is mostly a matter of things this size."
          goal: { title: "Finish something I said I would do", category: love, perWeek: 1 }

  - key: passion
    name: "Spark"
    description: "How much attraction, play and wanted affection there is between you."
    direction: higher-better
    bands:
      - id: low
        from: 1
        label: "The spark is quiet"
        meaning: "Flirting, attraction and affectionate touch are rare at the moment."
        motifs: [lantern, jetty]
        insight:
          title: "A peck on the way out"
          body: "Touch has become brief and practical, and you may not recall when that began. Tiredness, illness, small children and unhealed hurt can all do it. Some couples are happy this way and others grieve it. Whichever is true for you, desire is never something that you owe."
        action:
          title: "Remember what makes you feel alive"
          body: "Begin with yourself. Do something that puts you back in your own body for the pleasure of it: swim, dance in the kitchen, wear the good shirt. It need not lead anywhere or involve anybody else."
          goal: { title: "Do something that makes me feel alive", category: body, perWeek: 2 }
      - id: middle
        from: 2.75
        label: "A spark that comes and goes"
        meaning: "Attraction is still there, and needs the right conditions to appear."
        motifs: [campfire, balloon]
        insight:
          title: "Seeing them across a room"
          body: "It tends to return when they are slightly unfamiliar: dressed for something, making strangers laugh, absorbed in a thing they do well. Then routine closes over it again. Attraction seems to like a little distance and surprise, and the weekly shop offers neither."
        action:
          title: "Be beginners together"
          body: "Invite your partner to something that neither of you has tried, such as a dance class, a night walk or an unknown part of town. Being a bit lost side by side gives you each someone new to look at."
          goal: { title: "Try something new as a couple", category: love, perWeek: 1 }
          confronts: true
      - id: high
        from: 4
        label: "Plenty of spark"
        meaning: "Attraction and playfulness are a lively part of your relationship."
        motifs: [waterfall, campfire]
        insight:
          title: "You still look up when they walk in"
          body: "There is a hand on your back in the kitchen, or a message that makes you grin on the bus. It brightens the dull parts of the week. Expect it to rise and fall with health and workload, and try not to read a quiet month as a verdict."
        action:
          title: "Leave some energy for it"
          body: "Notice what your most playful days have in common, whether that is an early finish, exercise or a decent night’s sleep. Protect one of those conditions in your own week, particularly when work starts to swell."
          goal: { title: "Keep one evening unhurried", category: body, perWeek: 1 }

  - key: responsiveness
    name: "Feeling understood"
    description: "How far you feel heard, valued and kept in mind by your partner."
    direction: higher-better
    bands:
      - id: low
        from: 1
        label: "Feels unseen by a partner"
        meaning: "What matters to you often seems to pass your partner by."
        motifs: [lantern, campfire]
        insight:
          title: "You have started shortening your stories"
          body: "You bring home good news and get a nod, or explain a hurt and end up defending it. After enough of that, people begin to wonder whether they are dull or too sensitive. Wanting your partner to be interested in you is about as basic as needs get."
        action:
          title: "Go where you are heard"
          body: "Take a piece of your news to someone who reliably asks the second question. It will not replace what you are missing, but it keeps alive your sense of what being listened to is like, and that you are worth it."
          goal: { title: "Share my news with a good listener", category: social, perWeek: 2 }
      - id: middle
        from: 2.75
        label: "Partly understood by a partner"
        meaning: "Your partner understands you at times, and at others misses what you were really saying."
        motifs: [bridge, heron]
        insight:
          title: "Right answer, wrong question"
          body: "You wanted ‘That sounds awful’ and received a three-point plan. Or you mentioned something important in a casual voice and it was taken casually. The care may well be there. Near misses can sting more than you expect, since you know how good it is when they get you."
        action:
          title: "Flag the ones that matter"
          body: "Before you begin on something important, tell your partner so, and say what you are hoping for: ‘This is a big one for me. Could you just listen for five minutes?’ Afterwards, let them know what helped."
          goal: { title: "Say what kind of listening I need", category: love, perWeek: 1 }
          confronts: true
      - id: high
        from: 4.25
        label: "Feels known and valued"
        meaning: "You feel that your partner pays attention to who you are and cares about it."
        motifs: [swans, heron]
        insight:
          title: "They remembered it was today"
          body: "A message arrives ten minutes before the meeting you mentioned once. The present is something you had forgotten admiring. Being kept in mind like this tends to make people braver elsewhere, because whatever happens, someone will want to hear about it."
        action:
          title: "Make a fuss of their good news"
          body: "When your partner reports a small success, put down what you are holding and enjoy it with them. Let them tell the long version. Any practical snags you can foresee will keep until tomorrow."
          goal: { title: "Celebrate my partner’s small wins", category: love, perWeek: 2 }

  - key: constructive
    name: "Working things out"
    group: "When you disagree"
    description: "How often a disagreement stays respectful and gets somewhere."
    direction: higher-better
    bands:
      - id: low
        from: 1
        label: "Arguments go nowhere"
        meaning: "Disagreements tend to end in hurt or stalemate, with little resolved."
        motifs: [jetty, stepping-stones]
        insight:
          title: "It starts with the bins and ends with everything"
          body: "Within minutes you are on to last Christmas and each other’s mothers, and it stops only when someone is too tired to go on. The original matter is still there in the morning. A fair argument takes two willing people, so this is never one person’s to fix."
        action:
          title: "Agree on a way to stop"
          body: "At a peaceful time, propose a word that either of you can use to halt a row for half an hour. Spend the break apart, doing something calming, and come back to one subject only. If that proves impossible, a couples counsellor can help."
          goal: { title: "Pause a tense talk before it is a row", category: love, perWeek: 1 }
          confronts: true
      - id: middle
        from: 2.75
        label: "Makes up after a bumpy row"
        meaning: "You usually make up, though the way there is bumpy and some issues return."
        motifs: [reeds, bridge]
        insight:
          title: "The second conversation is the good one"
          body: "Round one is all defence. An hour or a day later somebody puts the kettle on, and you each say what you meant in the first place. Sometimes the relief of being friends again is so great that the problem itself gets left where it was."
        action:
          title: "Work on your first sentence"
          body: "Open your next complaint with one event, one feeling and one wish: ‘When the plan changed, I felt forgotten. Could you text me next time?’ A discussion often carries on in the tone that it began in."
          goal: { title: "Raise one thing gently", category: love, perWeek: 1 }
          confronts: true
      - id: high
        from: 4
        label: "Disagrees as a team"
        meaning: "You can differ, stay respectful and reach something that you both accept."
        motifs: [bridge, windmill]
        insight:
          title: "Someone laughs halfway through"
          body: "You get cross like anyone else, but one of you says ‘All right, that’s fair’ or pulls a face, and the other lets it work. Accepting those small peace offerings is as much a skill as making them. It means that problems can be mentioned while they are still small."
        action:
          title: "Take on one you have shelved"
          body: "Put your skill to use on a subject that you have both been politely stepping round, such as savings, wills or ageing parents. Ask for half an hour, and aim only to understand where each of you stands."
          goal: { title: "Discuss one postponed subject", category: love, perWeek: 1 }
          confronts: true

  - key: self-pursues
    name: "You press, they retreat"
    group: "When you disagree"
    description: "How often you push to discuss something while your partner pulls away."
    direction: higher-worse
    bands:
      - id: low
        from: 1
        label: "Seldom chases an answer"
        meaning: "You rarely find yourself pressing a partner who has shut down."
        motifs: [jetty, tree]
        insight:
          title: "No talking to a closed door"
          body: "You do not often end up repeating yourself to someone’s back. For many people that is because once is enough to get a hearing. For some, it is because they gave up bringing things up a while ago. You will know which kind of quiet yours is."
        action:
          title: "Check what you are sitting on"
          body: "Once a week, ask yourself whether anything has bothered you that you have not admitted even privately. If so, consider what kept it down: it was trivial, you were busy, or it felt risky. Just knowing is useful."
          goal: { title: "Check in with myself honestly", category: mind, perWeek: 1 }
      - id: middle
        from: 2.25
        label: "Presses on certain subjects"
        meaning: "On a few topics, you keep trying while your partner goes vague or quiet."
        motifs: [reeds, path]
        insight:
          title: "The subject that makes them check their phone"
          body: "Most things can be discussed, and then there is the one that always gets ‘Can we not do this now?’ Because it is never finished, you carry it about with you, and it tends to burst out at midnight or on the doorstep, when it has the least chance."
        action:
          title: "Make an appointment for it"
          body: "Name the topic, say that you would like twenty minutes on it, and let your partner choose when in the next few days. Finish on time even if you are not done. A conversation with a known end is easier to enter."
          goal: { title: "Agree a time for a tricky topic", category: love, perWeek: 1 }
          confronts: true
      - id: high
        from: 3.5
        label: "Often met with silence"
        meaning: "Your attempts to discuss problems regularly meet silence, and you try harder."
        motifs: [lantern, jetty]
        insight:
          title: "Any reaction would be better than none"
          body: "You hear yourself getting sharper, just to find out whether anyone is in there. Their blank face might be overwhelm, or avoidance, or a way of punishing you, and from outside these look alike. What comes out of you as anger probably began as wanting to be close."
        action:
          title: "Put it down for tonight"
          body: "When you notice that you are making the same point a third time, stop and take care of yourself: go outside, ring a friend, have a bath. The issue is still real, and you are allowed a rest from carrying it."
          goal: { title: "Take a calming break for myself", category: mind, perWeek: 2 }

  - key: partner-pursues
    name: "They press, you retreat"
    group: "When you disagree"
    description: "How often your partner pushes to discuss something while you pull away."
    direction: higher-worse
    bands:
      - id: low
        from: 1
        label: "Stays in the conversation"
        meaning: "You seldom shut down or slip away when your partner has a complaint."
        motifs: [lighthouse, bridge]
        insight:
          title: "‘Can we talk?’ does not empty your head"
          body: "You may not enjoy hearing what you have done wrong, but you can generally keep thinking while it is said. Things get dealt with in one sitting as a result. Staying is a choice, of course, and nobody is required to sit through insults."
        action:
          title: "Wind down afterwards"
          body: "Keeping steady through a tense conversation takes more out of you than shows. After one, with anybody, give yourself ten minutes of movement or fresh air before the next task, so that it does not follow you to bed."
          goal: { title: "Unwind after a tense moment", category: body, perWeek: 1 }
      - id: middle
        from: 2.25
        label: "Retreats when it gets heated"
        meaning: "You can discuss problems up to a point, and beyond it you go quiet."
        motifs: [reeds, heron]
        insight:
          title: "Your answer arrives the next morning"
          body: "For the first few minutes you keep up. Then the pace rises, your words run out and you say ‘Fine’ to make it end. What you really think turns up later, in the shower. You may simply need longer than an argument allows."
        action:
          title: "Ask for time, and name the hour"
          body: "Just before you would normally go blank, tell your partner, ‘I want to answer properly. Can we pick this up after dinner?’ Then be the one who reopens it. Coming back is what makes the pause acceptable next time."
          goal: { title: "Ask for a pause, then come back", category: love, perWeek: 1 }
          confronts: true
      - id: high
        from: 3.5
        label: "Shuts down when pressed"
        meaning: "You often go silent or get away while your partner keeps pushing."
        motifs: [cabin, reeds]
        insight:
          title: "Still outside, racing inside"
          body: "You may look as if you do not care, while your heart pounds and every possible reply seems likely to make things worse. Going quiet is a way of protecting yourself. If it is your partner’s reaction that frightens you, that instinct deserves respect, and a confidential helpline will understand it."
        action:
          title: "Find your own words in private"
          body: "Later, when you are alone and your breathing has slowed, work out what you felt and what stopped you from speaking. You do not have to deliver any of it. The aim is to keep hold of your own view."
          goal: { title: "Take quiet time to hear myself think", category: mind, perWeek: 2 }

items:
  - { scale: satisfaction, text: "An ordinary evening with my partner leaves me in a better mood." }
  - { scale: trust, text: "When my partner says they will do something, I consider it done." }
  - { scale: intimacy, text: "I tell my partner thoughts that I share with nobody else." }
  - { scale: constructive, text: "In a disagreement, we each get to finish what we are saying." }
  - { scale: passion, text: "We flirt with each other." }
  - { scale: commitment, text: "When I daydream about the years ahead, my partner is in the picture." }
  - { scale: self-pursues, text: "The more I try to discuss a problem, the quieter my partner gets." }
  - { scale: responsiveness, text: "My partner remembers the things that are coming up for me." }
  - { scale: partner-pursues, text: "My mind goes blank while my partner presses me for an answer." }
  - { scale: safety, text: "I feel afraid of what my partner might do.", reverse: true, support: { topic: partner-fear, answers: [2, 3, 4, 5] } }
  - { scale: intimacy, text: "Our conversations stick to chores and arrangements.", reverse: true }
  - { scale: satisfaction, text: "Seeing other couples makes me sad about what we are missing.", reverse: true }
  - { scale: constructive, text: "Our disagreements end with a plan that we can both live with." }
  - { scale: trust, text: "I wonder whether my partner is telling me the whole story.", reverse: true }
  - { scale: commitment, text: "I am happy to make plans with my partner that are a year away." }
  - { scale: passion, text: "I catch sight of my partner and feel drawn to them." }
  - { scale: partner-pursues, text: "I find something to be busy with when my partner wants a serious talk." }
  - { scale: responsiveness, text: "When I explain how I feel, my partner grasps what I mean." }
  - { scale: self-pursues, text: "I repeat a complaint because my partner keeps dodging it." }
  - { scale: safety, text: "My partner tries to control where I go, who I see or my access to money.", reverse: true, support: { topic: partner-fear, answers: [2, 3, 4, 5] } }
  - { scale: commitment, text: "I think about how I would go about leaving.", reverse: true }
  - { scale: constructive, text: "A row about one thing spreads into a list of old grievances.", reverse: true }
  - { scale: satisfaction, text: "I find myself feeling lucky to be in this relationship." }
  - { scale: responsiveness, text: "My good news falls flat with my partner.", reverse: true }
  - { scale: trust, text: "I feel sure that my partner speaks loyally of me when I am elsewhere." }
  - { scale: self-pursues, text: "I am still talking when my partner walks off or stops replying." }
  - { scale: intimacy, text: "My partner lets me in on their private hopes and worries." }
  - { scale: passion, text: "We feel more like colleagues than a couple.", reverse: true }
  - { scale: partner-pursues, text: "I say ‘fine’ just to end a discussion that my partner wants to continue." }
  - { scale: safety, text: "My partner pushes, hits or physically hurts me.", reverse: true, support: { topic: partner-fear, answers: [2, 3, 4, 5] } }
  - { scale: self-pursues, text: "I get sharper with my partner to draw some reaction out of them." }
  - { scale: trust, text: "Private things I tell my partner stay private." }
  - { scale: partner-pursues, text: "My partner keeps returning to a subject that I am trying to escape." }
  - { scale: safety, text: "I go along with things, sexual or otherwise, because refusing my partner feels unsafe.", reverse: true, support: { topic: partner-fear, answers: [2, 3, 4, 5] } }
  - { scale: constructive, text: "After cross words, we both own our part." }
  - { scale: responsiveness, text: "My partner notices the effort I put into things." }
  - { scale: intimacy, text: "We have conversations that leave me feeling nearer to my partner." }
  - { scale: commitment, text: "Even in a bad week, this is the relationship I want." }
  - { scale: passion, text: "I look forward to being physically close, in whatever way suits us." }
  - { scale: satisfaction, text: "A free day with just the two of us feels like a treat." }
