id: curiosity
version: 1
revision: 1
title: "Curiosity"
area: personality
access: premium
icon: telescope
minutes: 5
scoring: mean
lead: top
purpose: "Ten sides of a curious mind: what makes you want to know more, and what you do when you have no answer yet."
audience: "Any adult."
instructions: "Answer for what you do when nobody is making you. This is about appetite, so school marks and qualifications do not come into it. Listening to a book counts as reading."
prompt: "How much is this like you?"
answers:
  scale: likert5
  labels: ["Not at all like me", "Not much like me", "Somewhat like me", "Mostly like me", "Very much like me"]

evidence:
  level: research-based
  model: "Kinds of curiosity · after Kashdan and others, 2018"
  measures: "Six things that may draw your interest, from people to theories, and four ways of meeting something that you do not yet understand."
  origin: "We wrote these questions ourselves. Kashdan and colleagues describe several kinds of curiosity, and three of our scales follow theirs: exploring for pleasure, needing to solve and wondering about people. The other seven draw on wider research into interests and styles of thinking."
  licence: "The questions are Tarn’s own. No published questionnaire is reproduced."
  reliability: "Not measured for these questions."
  sample: "None. Your scores are not compared with other people’s, and the bands are descriptions, not tested cut-offs."
  limits:
    - "This is not a test of intelligence or knowledge. Catching on and Changing your mind are your own impressions, which are easy to get wrong in either direction."
    - "The set of ten is our own selection and has not been studied as a whole, so there is no overall score."
    - "Each scale rests on four statements. A small gap between two of them may mean nothing."
    - "Curiosity needs spare time and energy. Tiredness, low mood or a demanding year can lower every score."
    - "Dyslexia, eyesight or living in a second language can affect your answers on reading, words and pace."
  sources:
    - citation: "Kashdan and others (2018). The five-dimensional curiosity scale: Capturing the bandwidth of curiosity and identifying four unique subgroups of curious people. Journal of Research in Personality, 73, 130–149."
      url: "https://doi.org/10.1016/j.jrp.2017.11.011"
    - citation: "Cacioppo & Petty (1982). The need for cognition. Journal of Personality and Social Psychology, 42, 116–131."
      url: "https://doi.org/10.1037/0022-3514.42.1.116"
    - citation: "Stanovich & West (1997). Reasoning independently of prior belief and individual differences in actively open-minded thinking. Journal of Educational Psychology, 89, 342–357."
      url: "https://doi.org/10.1037/0022-0663.89.2.342"
    - citation: "DeYoung, Quilty & Peterson (2007). Between facets and domains: 10 aspects of the Big Five. Journal of Personality and Social Psychology, 93, 880–896."
      url: "https://doi.org/10.1037/0022-3514.93.5.880"

scales:
  - key: inquisitiveness
    name: "Everyday wondering"
    group: "What draws you"
    description: "How often ordinary things make you want to find out more, just for the pleasure of it. Researchers call it inquisitiveness."
    direction: neutral
    bands:
      - id: low
        from: 1
        label: "Finds out what is needed"
        meaning: "You look into things when you have a use for the answer."
        motifs: [path, windmill]
        insight:
          title: "You checked the train time, and that was that"
          body: "The history of the railway was one tap away and you felt no pull at all. In a world built to sidetrack people, that saves you hours. What it can cost is the lucky find, the useful thing that you would never have known to search for."
        action:
          title: "Ask what else it does"
          body: "Take something that you use every day, such as the oven, your phone’s keyboard or your library card, and spend five minutes on the features you have never touched. Keep anything that makes life easier and forget the rest."
          goal: { title: "Try a feature I have never used", category: growth, perWeek: 1 }
      - id: middle
        from: 2.75
        label: "Wonders in passing"
        meaning: "Questions often cross your mind, and you follow up a few of them."
        motifs: [birds, stepping-stones]
        insight:
          title: "The bricked-up door on your street"
          body: "You have wondered about it every week for years. Your questions tend to arrive while your hands are full, and by the time you sit down they have gone. The ones that get answered are mostly those that somebody else was there to hear."
        action:
          title: "Save the question for later"
          body: "When something puzzles you on the move, take a photograph of it or send yourself three words. In the next queue or waiting room, open one and get to the bottom of it. Your own neighbourhood is a good place to start."
          goal: { title: "Look up something I wondered about", category: growth, perWeek: 2 }
      - id: high
        from: 4
        label: "Interested in everything"
        meaning: "Almost anything can set you asking how it came to be that way."
        motifs: [boat, wildflowers]
        insight:
          title: "There are no dull subjects"
          body: "Left in a car park, you would soon want to know who decides the width of the spaces. You can talk to nearly anyone about their trade. With answers so easy to get, though, a question may last only ten seconds, and what came that quickly is often gone by Friday."
        action:
          title: "Guess before you search"
          body: "Keep the phone in your pocket for two minutes and work out your own best answer, with reasons. If you have company, collect their guesses too. Then check. An answer is more fun, and easier to remember, when you had something riding on it."
          goal: { title: "Guess an answer before looking it up", category: growth, perWeek: 3 }

  - key: people
    name: "Other people’s lives"
    group: "What draws you"
    description: "How much you want to know how others live and what has made them who they are. Researchers call it social curiosity."
    direction: neutral
    bands:
      - id: low
        from: 1
        label: "Takes people as they come"
        meaning: "You can like someone without needing to know their story."
        motifs: [jetty, tree]
        insight:
          title: "‘And what did she say about the divorce?’"
          body: "You were with her for three hours and it did not come up. You assume that people will tell you what they want you to know, and anyone tired of being asked about things finds you restful. A few are waiting for a question, and take its absence as a lack of interest."
        action:
          title: "Ask about the thing they do"
          body: "If questions about someone’s private life feel like prying, ask about their work or hobby instead: which part is harder than it looks? You may well find the answer interesting in itself, and they will feel noticed without anyone having to bare their soul."
          goal: { title: "Ask someone about their craft", category: social, perWeek: 1 }
      - id: middle
        from: 2.75
        label: "Intrigued by certain people"
        meaning: "Some people make you want the whole story, and others you are content to know a little."
        motifs: [bridge, campfire]
        insight:
          title: "The newcomer gets all the questions"
          body: "Someone with an unusual job or a hint of a past can have your attention all evening. It is the familiar people who slip out of view, because you feel that you have finished them. You may know more about a stranger’s twenties than about those of your own relatives."
        action:
          title: "Ask about the years before you met"
          body: "Try a person you have known for ages on their first wage, their first room or what they nearly did instead. Let them wander, and let them pass if they prefer. There is usually at least one whole chapter that you have never heard."
          goal: { title: "Learn something new about a loved one", category: love, perWeek: 1 }
      - id: high
        from: 4
        label: "Fascinated by people"
        meaning: "How other people live, and why they act as they do, is a constant interest to you."
        motifs: [campfire, swans]
        insight:
          title: "You know why the plumber left Leeds"
          body: "It only took the length of a cup of tea. People unfold under that kind of attention, and some have not had it for years. Since asking comes so easily, you can reach the end of a lovely conversation in which the other person has learnt nothing whatever about you."
        action:
          title: "Pay for a story with a story"
          body: "After someone has told you something personal, hold your next question and offer a piece of your own life of about the same size. It keeps them from feeling interviewed, and gives them the chance to be curious in return."
          goal: { title: "Offer a story of my own in a chat", category: social, perWeek: 2 }

  - key: abstract
    name: "Big questions"
    group: "What draws you"
    description: "How much you enjoy theories, principles and questions that have no practical use. Also called abstract thinking."
    direction: neutral
    bands:
      - id: low
        from: 1
        label: "Thinks in real cases"
        meaning: "Actual people and situations interest you more than theories about them."
        motifs: [windmill, cairn]
        insight:
          title: "‘But why am I in the lifeboat?’"
          body: "Imaginary dilemmas annoy you, since they leave out everything that you would need to know. You could not define fairness, yet you can tell at once when a rota is unfair. People who talk in principles may win the argument while you are still right about the case."
        action:
          title: "Lay three cases side by side"
          body: "Think of three jobs, outings or purchases that turned out well for you, and look for what they had in common. Put it in one homely sentence. That is a theory, built from your own materials, and it may help with the fourth."
          goal: { title: "Draw a rule of thumb from my week", category: growth, perWeek: 1 }
      - id: middle
        from: 2.5
        label: "A late-night philosopher"
        meaning: "Big questions appeal to you when something in life has raised them."
        motifs: [lantern, campfire]
        insight:
          title: "It starts with something that happened"
          body: "A friend’s dilemma or the end of a film gets you on to what people owe each other, and suddenly it is one in the morning. The same question printed in a textbook would leave you cold. You lose interest at about the point where nobody’s life would be changed by the answer."
        action:
          title: "Find out who got there before you"
          body: "Take something that you are really facing, such as how much to give up for a relative, and listen to a short talk on the question behind it. People have been arguing about it for centuries, and one of their distinctions may be just what you need."
          goal: { title: "Explore the idea behind a dilemma", category: growth, perWeek: 1 }
      - id: high
        from: 3.75
        label: "At home among theories"
        meaning: "You move readily from a single event to the principle behind it, and enjoy staying there."
        motifs: [balloon, birds]
        insight:
          title: "Everything is an example of something"
          body: "A squabble about the shared fridge strikes you as the whole problem of government in miniature. Seeing the same shape in distant things lets you carry a lesson from one to another. The person whose milk was taken, however, may feel that the conversation has left without them."
        action:
          title: "Look for the case that spoils it"
          body: "When you have arrived at a handsome theory, go through people and events you know at first hand until you find one that does not fit. Resist explaining it away. The awkward case is usually where the next good idea is hiding."
          goal: { title: "Find an exception to a pet theory", category: growth, perWeek: 1 }

  - key: science
    name: "How the world works"
    group: "What draws you"
    description: "How much you enjoy scientific explanations of nature, bodies and machines. It is about interest, whatever you know already."
    direction: neutral
    bands:
      - id: low
        from: 1
        label: "Content that it works"
        meaning: "You can use and enjoy things without wanting the science behind them."
        motifs: [wildflowers, cabin]
        insight:
          title: "The rainbow is fine as it is"
          body: "Somebody starts on the angle of the light and you wait politely for them to finish. Everyone relies on far more than they understand, and you are at peace with that. It only leaves you exposed when a label or a salesperson uses scientific words to hurry you past a doubt."
        action:
          title: "Ask ‘Compared with what?’"
          body: "When an advert says that something is twice as effective or shown to work, put that one question to it and look for the answer in the small print. You need no science for this, and it may save you the price of the jar."
          goal: { title: "Question one claim on a label or advert", category: growth, perWeek: 1 }
      - id: middle
        from: 2.5
        label: "Likes science close to home"
        meaning: "An explanation interests you when it concerns something you can see or already care about."
        motifs: [tree, stepping-stones]
        insight:
          title: "Octopuses, yes; equations, no"
          body: "You will happily hear why bread rises or how a swallow finds its way back, and repeat it at dinner. Your attention goes when the thing itself disappears and only symbols are left. If school went straight to the symbols, you may have concluded too early that science was for other people."
        action:
          title: "Try it both ways"
          body: "Settle a household belief by experiment. Keep half the herbs in water and half in the bag, or taste the cheap tea and the dear one without knowing which is which. Change only one thing, and say beforehand what you expect."
          goal: { title: "Run a small kitchen experiment", category: growth, perWeek: 1 }
      - id: high
        from: 3.75
        label: "Wants to see the mechanism"
        meaning: "Knowing how something works, and how that was discovered, adds to your pleasure in it."
        motifs: [windmill, heron]
        insight:
          title: "The explanation makes it better"
          body: "Frost on a window is lovelier to you for knowing why it branches. You want to hear how a thing was measured, and a wrong fact at a party is hard to let pass. What you offer as a gift can be received as a correction, which is always a little baffling."
        action:
          title: "Add an observation of your own"
          body: "Join a public research project that needs people to count garden birds, record rainfall or sort pictures of galaxies. Give it a quarter of an hour. After so much reading about finished discoveries, it is bracing to see how untidy the raw material is."
          goal: { title: "Help with a public science project", category: growth, perWeek: 1 }

  - key: language
    name: "Words and languages"
    group: "What draws you"
    description: "How much words themselves interest you: their origins, their shades of meaning and how other languages put things."
    direction: neutral
    bands:
      - id: low
        from: 1
        label: "Goes straight to the meaning"
        meaning: "You care about what is being said, and little about the words it comes in."
        motifs: [path, bridge]
        insight:
          title: "‘You know what I meant’"
          body: "And they did, so you cannot see why they stopped you. You listen through slips and odd grammar to the point, which makes you easy company for anyone unsure of their words. Occasionally a person who chose a phrase with great care finds that you have kept only the gist."
        action:
          title: "Hand back their own word"
          body: "When someone tells you that they are ‘uneasy’ or ‘worn down’, use that very word in your reply, even if another seems just as good. To you it makes no difference. To them it can be the sign that you heard."
          goal: { title: "Reply using someone’s own words", category: social, perWeek: 2 }
      - id: middle
        from: 2.5
        label: "Enjoys a well-turned phrase"
        meaning: "A striking word pleases you when you meet it, though you seldom go looking."
        motifs: [reeds, birds]
        insight:
          title: "Your grandmother had a word for it"
          body: "The words that you love tend to have a person or a place attached: a family saying, a bit of dialect, the one phrase that survived a holiday. Lists of vocabulary have nobody in them, which may be why a language course can start so well and fade by the third week."
        action:
          title: "Collect a word from its owner"
          body: "Ask someone from another region, trade or generation for an expression that they would hate to lose. Get them to coach you until you say it properly, then use it when you next see them. It will stick because it is theirs."
          goal: { title: "Learn an expression from someone", category: social, perWeek: 1 }
      - id: high
        from: 3.75
        label: "A collector of words"
        meaning: "You notice and relish language itself, quite apart from what it is being used to say."
        motifs: [birds, wildflowers]
        insight:
          title: "Even the shampoo bottle is in six languages"
          body: "And you have compared them. For you no two words mean quite the same, so you can often give people the exact name for what they were struggling to say. In an argument, the same ear can catch on their choice of verb and miss what they were upset about."
        action:
          title: "Describe one thing exactly"
          body: "Put your collection to work on something that has no ready phrase, like the smell of the hallway or the way a friend says goodbye. Allow yourself a single sentence, and keep adjusting it until it could be about nothing else."
          goal: { title: "Describe something in one exact line", category: growth, perWeek: 3 }

  - key: reading
    name: "Love of reading"
    group: "What draws you"
    description: "How much you turn to books and long articles for pleasure, in print or read aloud."
    direction: neutral
    bands:
      - id: low
        from: 1
        label: "Learns away from the page"
        meaning: "Books are seldom where you go for pleasure or for knowledge."
        motifs: [campfire, windmill]
        insight:
          title: "People keep lending you books"
          body: "They sit on the side until it is decent to give them back. What you know has mostly come from talking, watching and having a go, and it is no less knowledge for that. Reading has a reputation as a virtue, so you may have been apologising for what is only a taste."
        action:
          title: "Get the long version another way"
          body: "What a book offers is time with one subject, and that comes in other forms. Swap half an hour of short clips for a full documentary, a long interview or a guided walk on something that you already like."
          goal: { title: "Give half an hour to one subject", category: growth, perWeek: 1 }
      - id: middle
        from: 2.5
        label: "Reads in bursts"
        meaning: "The right book takes hold of you, and there can be long gaps before the next."
        motifs: [jetty, boat]
        insight:
          title: "Three on holiday, then none until winter"
          body: "When a book has you, time for it appears from nowhere. So the dry spells may have less to do with being busy than with the worthy volume by the bed, which you neither want to pick up nor feel allowed to abandon. Everything else is queuing behind it."
        action:
          title: "Hold auditions"
          body: "Release yourself from whatever you are stuck in. Borrow three books or download their samples, and give each ten pages. Carry on only with one that you forget to stop reading, however unimpressive it would look on a shelf."
          goal: { title: "Read ten pages purely for pleasure", category: mind, perWeek: 3 }
      - id: high
        from: 4
        label: "Never without a book"
        meaning: "Reading is one of your main pleasures, and you miss it when it is crowded out."
        motifs: [cabin, lantern]
        insight:
          title: "A delayed train is two more chapters"
          body: "You pack the reading before the clothes, and have lived in more centuries than you have towns. Some of the largest events of your year happened on a page. It can be oddly lonely to finish something tremendous and look up at a room where nobody knows."
        action:
          title: "Send a paragraph"
          body: "When a passage makes you think of someone, send them just those lines and say why. A whole recommended book is homework, whereas a paragraph can be enjoyed at a bus stop, and it lets them into where you have been."
          goal: { title: "Share a passage from my reading", category: social, perWeek: 1 }

  - key: quickness
    name: "Catching on"
    group: "How you meet the unknown"
    description: "How quickly you feel that you get hold of something new. It describes your pace as you see it, and does not measure ability."
    direction: neutral
    bands:
      - id: low
        from: 1
        label: "Learns at a walking pace"
        meaning: "You like time, and more than one pass, before something new feels clear."
        motifs: [stepping-stones, tree]
        insight:
          title: "Everyone else seems to be nodding"
          body: "The demonstration has reached step five and you are still wondering about step two. Some of those nodding are just as lost, and you may simply be stricter about what counts as understanding. How fast a thing goes in says little about how well you will know it in a year."
        action:
          title: "Have your first pass in private"
          body: "Before a class, a meeting or a new game, get hold of the notes or a short video and look through it at your own speed. You need not master anything. The live explanation will then be your second hearing, with room left over for questions."
          goal: { title: "Preview something before I learn it", category: growth, perWeek: 1 }
      - id: middle
        from: 2.75
        label: "Quick on familiar ground"
        meaning: "You catch on fast when a thing resembles something you know, and need longer when it does not."
        motifs: [bridge, path]
        insight:
          title: "‘Oh, so it’s a bit like rummy’"
          body: "Once you have found what a new thing resembles, the rest falls into place. With nothing to hook it on to, as with pensions or a first knitting pattern, you can feel suddenly slow and decide that you have no head for it. Often all that you lack is half a dozen basic terms."
        action:
          title: "Begin with the children’s version"
          body: "For a subject that will not go in, find an explanation meant for twelve-year-olds. It will give you the main parts and their names, with a comparison to something you know. Go back to the adult version afterwards and see how much it has improved."
          goal: { title: "Read a beginner’s guide to a topic", category: growth, perWeek: 1 }
      - id: high
        from: 4
        label: "Quick on the uptake"
        meaning: "New ideas and instructions usually feel clear to you the first time."
        motifs: [waterfall, birds]
        insight:
          title: "‘Yes, yes, got it’"
          body: "You can see where an explanation is heading and find it hard to sit through the rest. First weeks at anything tend to go well. But following something feels just like knowing it, and now and then the one surprising detail was in the part where you had stopped listening."
        action:
          title: "Close the lid and explain it"
          body: "A day after picking something up, go through it aloud from memory, every step, as if teaching it. Wherever you hear yourself say ‘and then it just sort of works’, you have found the piece to go back for."
          goal: { title: "Explain something new from memory", category: growth, perWeek: 2 }

  - key: solving
    name: "Need to solve"
    group: "How you meet the unknown"
    description: "How much an unanswered question nags at you until you have cracked it. This is curiosity felt as an itch."
    direction: neutral
    bands:
      - id: low
        from: 1
        label: "Can leave a puzzle unsolved"
        meaning: "A missing answer seldom bothers you for long."
        motifs: [jetty, reeds]
        insight:
          title: "It started working again, so never mind"
          body: "You do not need to know what was wrong with the printer, and a forgotten name can stay forgotten. That leaves your evenings free. With no itch to drive you, though, you can live for years with a door that has to be lifted or a password that needs resetting every time."
        action:
          title: "Give one workaround ten minutes"
          body: "Notice a small nuisance that you have been stepping round, set a timer and look for its cause. If you have not found it when the timer rings, hand it to someone who loves a mystery. They may even thank you."
          goal: { title: "Look for the cause of a small nuisance", category: growth, perWeek: 1 }
      - id: middle
        from: 2.75
        label: "Hooked when the answer is near"
        meaning: "A problem grips you once you feel close, and you can drop one that offers no way in."
        motifs: [stepping-stones, heron]
        insight:
          title: "It is the last clue that gets you"
          body: "An empty crossword has no hold on you, while one with a single gap will follow you round the house. Your itch comes from nearly knowing. So the large, shapeless problems in your life may get less thought than trivial ones, just because they never feel close to done."
        action:
          title: "Fill in the easy squares first"
          body: "Take a vague problem, like where the money goes or why Mondays are so hard, and set out everything that you already know about it. Keep going until just one specific thing is missing. Now it is the sort of question that you cannot leave alone."
          goal: { title: "Narrow a problem to one question", category: growth, perWeek: 1 }
      - id: high
        from: 4
        label: "Gets to the bottom of things"
        meaning: "An unsolved problem keeps hold of you until you have the answer."
        motifs: [heron, lighthouse]
        insight:
          title: "The figures are out by eleven pence"
          body: "You would gladly pay it yourself, but that is not the point. Faults that have defeated everyone else end up with you, and the click of the answer is mostly relief. The itch takes no account of importance, so a trifle can claim the same late night as something that matters."
        action:
          title: "Stop with a lead in hand"
          body: "When you notice that you are trying the same thing for the third time, note what you have ruled out and the next thing to test, and walk away. A problem is easier to leave once it has a next step, and it often looks different after a break."
          goal: { title: "Take a break from a stuck problem", category: mind, perWeek: 2 }

  - key: ambiguity
    name: "Ease with the unclear"
    group: "How you meet the unknown"
    description: "How comfortable you are when something has several meanings or no single right answer. Researchers call it tolerance of ambiguity."
    direction: neutral
    bands:
      - id: low
        from: 1
        label: "Likes a straight answer"
        meaning: "You are most comfortable when things are definite and mean one thing."
        motifs: [lighthouse, cairn]
        insight:
          title: "How much is ‘a generous splash’?"
          body: "You are the one who asks what exactly has been agreed, and a room full of people who each thought something different has reason to be grateful. Where no clear answer exists, the discomfort can make a confident voice more appealing than an honest one that says ‘It depends.’"
        action:
          title: "Get the edges, if not the answer"
          body: "When someone cannot give you a definite reply, ask for the least and the most that it is likely to be, and what it depends on. A range is something firm to plan around, and it spares them from inventing a certainty to please you."
          goal: { title: "Ask for a range when nobody is sure", category: mind, perWeek: 1 }
      - id: middle
        from: 2.5
        label: "Likes mystery in small doses"
        meaning: "You can enjoy things being open to interpretation, so long as little depends on them."
        motifs: [reeds, lantern]
        insight:
          title: "Fine in a film, less so in an email"
          body: "An ending that could mean two things gives you something to talk about on the way home. A brief that could mean two things gives you a stomach ache. The difference is usually whether somebody is going to judge you on having picked the right one."
        action:
          title: "Say which way you are reading it"
          body: "Given an unclear request, choose the likeliest meaning and announce it: ‘I’m taking this to mean a one-page summary, so shout if not.’ Then begin. You no longer have to guess correctly, because the other person has been given their chance to steer."
          goal: { title: "State my reading of a vague request", category: career, perWeek: 1 }
      - id: high
        from: 3.75
        label: "Comfortable in the mist"
        meaning: "Open questions and loose instructions interest you more than they unsettle you."
        motifs: [boat, reeds]
        insight:
          title: "‘Probably a bit of both’"
          body: "Two friends give you opposite accounts of the same evening and you feel no need to choose. You are useful at the start of things, when nobody knows what the job is yet. Someone who is waiting on you for a decision may be finding the same fog a good deal colder."
        action:
          title: "Lead with your best guess"
          body: "When you are asked a practical question, give the answer that you would bet on first, and how sure you are: ‘Thursday, most likely.’ Offer the complications only if they are wanted. You can go on seeing every side while they get on with their day."
          goal: { title: "Give my best guess before the caveats", category: social, perWeek: 2 }

  - key: open-minded
    name: "Changing your mind"
    group: "How you meet the unknown"
    description: "How much you seek out and weigh the case against your own views. Researchers call it actively open-minded thinking."
    direction: neutral
    bands:
      - id: low
        from: 1
        label: "Keeps a question settled"
        meaning: "Once you have reached a view, you see little reason to reopen it."
        motifs: [tree, cairn]
        insight:
          title: "You have been through all this before"
          body: "Having thought a matter over once, you do not care to hold the trial again whenever someone has read an article. People know where you stand, and fashions pass you by. Some verdicts outlive their evidence, though: the town, the gadget or the cousin may have changed since you decided."
        action:
          title: "Check the date on an opinion"
          body: "Catch yourself giving a firm view on something minor, and work out when you last had first-hand news of it. If that was over five years ago, take a fresh look. Should you turn out to be right still, you can say so with new authority."
          goal: { title: "Take a fresh look at an old opinion", category: growth, perWeek: 1 }
      - id: middle
        from: 2.75
        label: "Persuadable by the right voice"
        meaning: "You will reconsider when a good case reaches you, though you seldom go in search of one."
        motifs: [bridge, swans]
        insight:
          title: "A good point from an annoying person"
          body: "From a friend you respect, an awkward point gets a real hearing. The identical point from somebody smug only shows how wrong they are. As the other side’s loudest speakers are rarely its best, there may be views that you have only ever met in their most irritating form."
        action:
          title: "Find an opponent you could like"
          body: "On a subject where decent people differ, look for one writer or acquaintance on the other side who is calm, informed and fair. Give them twenty minutes. Aim to come away with one thing that they have noticed and your own side tends to skip."
          goal: { title: "Listen to a fair-minded opponent", category: growth, perWeek: 1 }
      - id: high
        from: 4
        label: "Keen to hear the other side"
        meaning: "You go looking for reasons you might be mistaken, and are interested when you find one."
        motifs: [balloon, bridge]
        insight:
          title: "You read the one-star reviews of things you love"
          body: "Finding out that you were wrong has a certain thrill, and ‘I used to think’ is a phrase you use without pain. One hazard is that the latest good argument can seem the best just for being the freshest. Another is feeling so fair-minded that you stop checking whether you are."
        action:
          title: "Name your price in advance"
          body: "Before reading a challenge to something you believe, say what kind of evidence ought to move you. Afterwards, see whether you were given that or only good writing. This guards against being swayed too easily, and against quietly raising the bar for a favourite belief."
          goal: { title: "Decide what would change my mind", category: growth, perWeek: 1 }

items:
  - { scale: inquisitiveness, text: "An odd street name or building sends me off to find out its story." }
  - { scale: reading, text: "Given a free hour, I am likely to spend it with a book." }
  - { scale: ambiguity, text: "I feel cheated when a film leaves its ending open.", reverse: true }
  - { scale: people, text: "Passing lit windows, I wonder about the lives going on inside." }
  - { scale: quickness, text: "One run through the rules of a new game is enough for me." }
  - { scale: science, text: "News of a discovery about space, animals or the body makes me stop and read." }
  - { scale: solving, text: "A name I cannot remember nags at me until I track it down." }
  - { scale: abstract, text: "I enjoy puzzling over what something like fairness or time really is." }
  - { scale: open-minded, text: "I stop reading once I can tell that the writer is on the other side.", reverse: true }
  - { scale: language, text: "I look up where words and sayings come from." }
  - { scale: quickness, text: "When someone demonstrates something new, I need them to go through it again.", reverse: true }
  - { scale: inquisitiveness, text: "I collect facts that I will never have a use for." }
  - { scale: abstract, text: "I drift off when talk moves from real events to general principles.", reverse: true }
  - { scale: ambiguity, text: "I like being given a loose request that I can take in several ways." }
  - { scale: reading, text: "Months can go by without my wanting to start a book.", reverse: true }
  - { scale: open-minded, text: "I get a small thrill from discovering that I had something wrong." }
  - { scale: people, text: "I can know someone for years without wondering about their past.", reverse: true }
  - { scale: language, text: "I love hearing how another language or dialect puts something." }
  - { scale: solving, text: "I can abandon a half-done puzzle without a second thought.", reverse: true }
  - { scale: science, text: "I want to know the science behind everyday things, such as why ice is slippery." }
  - { scale: open-minded, text: "When a story suits my views perfectly, I check it with extra care." }
  - { scale: people, text: "I love hearing how someone ended up in the life they have." }
  - { scale: inquisitiveness, text: "If a thing does not affect me, I feel no urge to look into it.", reverse: true }
  - { scale: quickness, text: "I see where an explanation is going before it gets there." }
  - { scale: language, text: "The fine difference between two similar words leaves me cold.", reverse: true }
  - { scale: solving, text: "When a fault clears up by itself, I still need to know what caused it." }
  - { scale: reading, text: "I make sure that I have something to read before any long wait or journey." }
  - { scale: science, text: "I tune out when a programme gets to the scientific part.", reverse: true }
  - { scale: ambiguity, text: "‘It depends’ strikes me as a perfectly satisfying answer." }
  - { scale: abstract, text: "A small incident can set me building a whole theory." }
  - { scale: solving, text: "If some figures do not add up, I keep going until I find the slip." }
  - { scale: language, text: "An unusual turn of phrase can please me for the rest of the day." }
  - { scale: ambiguity, text: "Hearing two conflicting accounts of something leaves me on edge.", reverse: true }
  - { scale: science, text: "I enjoy hearing how an experiment was set up." }
  - { scale: reading, text: "Reading more than a few pages at a time feels like a chore.", reverse: true }
  - { scale: people, text: "When someone makes a surprising choice, I long to hear what led to it." }
  - { scale: quickness, text: "It takes me a good while to find my way round an unfamiliar form or app.", reverse: true }
  - { scale: abstract, text: "I happily argue over imaginary situations that could never arise." }
  - { scale: open-minded, text: "Hearing the case against something I have already decided feels like a waste of time.", reverse: true }
  - { scale: inquisitiveness, text: "I come home from an ordinary outing with something I want to look up." }
