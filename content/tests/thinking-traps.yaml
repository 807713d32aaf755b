id: thinking-traps
version: 1
revision: 1
title: "Thinking traps"
area: personality
access: premium
icon: glasses
minutes: 6
scoring: sum
lead: top
purpose: "Fifteen ways a mind can make things look worse than they are, and which ones catch you most."
audience: "Any adult."
instructions: "Think back over the last two weeks and say how often each thing happened. Everybody thinks in these ways sometimes. Count a thought if you believed it at the time, even if you saw through it later."
recallPeriod: "last two weeks"
prompt: "In the last two weeks…"
answers:
  scale: frequency4
  labels: ["Not at all", "Once or twice", "Several times", "Most days"]

evidence:
  level: research-based
  model: "Cognitive distortions · de Oliveira and others, 2015"
  measures: "How often you recently fell into fifteen patterns of thought that cognitive therapy teaches people to recognise."
  origin: "We wrote these questions ourselves, following a list of patterns used in cognitive therapy and studied by de Oliveira and colleagues."
  licence: "The questions are Tarn’s own. No published questionnaire is reproduced."
  reliability: "Not measured for these questions."
  sample: "None. Your scores are not compared with other people’s, and the bands are descriptions, not tested cut-offs."
  original: "The original Cognitive Distortions Questionnaire, which has 15 items of its own, had an internal consistency of .85 in a study of 184 people and measured one general tendency."
  limits:
    - "The fifteen traps are teaching categories that overlap a good deal. The overall score is on firmer ground than any one of them."
    - "A painful thought can be accurate. The test cannot tell whether yours are, or whether your circumstances are simply hard."
    - "Low mood, anxiety and poor sleep all raise scores. This is a picture of a fortnight, and no diagnosis."
  sources:
    - citation: "de Oliveira and others (2015). Evaluation of the psychometric properties of the Cognitive Distortions Questionnaire. Innovations in Clinical Neuroscience, 12(7–8), 20–27."
      url: "https://pmc.ncbi.nlm.nih.gov/articles/PMC4558787"

scales:
  - key: total
    name: "Thinking traps overall"
    description: "How often any of the fifteen traps caught you in the last two weeks."
    direction: higher-worse
    parts: [all-or-nothing, overgeneralising, labelling, shoulds, fortune-telling, what-ifs, mind-reading, jumping, emotional-reasoning, mental-filter, discounting, magnifying, comparing, personalising, blaming]
    bands:
      - id: low
        from: 0
        label: "Seldom caught in traps"
        meaning: "Lately your thoughts have mostly stayed close to the facts."
        motifs: [path, jetty]
        insight:
          title: "A bad moment stays its own size"
          body: "Things went wrong this fortnight, as they do, and on the whole you dealt with the event without adding a story to it. That saves a great deal of energy. It may come less easily when you are ill or under pressure, so this is a good baseline to remember."
        action:
          title: "Learn your likeliest trap"
          body: "Look through the fifteen for the one that feels most familiar from harder times, and give it a nickname. Check for it at the end of each week. Its return can be your early notice that you need rest."
          goal: { title: "Check for my likeliest thinking trap", category: mind, perWeek: 1 }
      - id: middle
        from: 35
        label: "A few well-worn traps"
        meaning: "Certain situations reliably tip your thinking towards the worst reading."
        motifs: [stepping-stones, reeds]
        insight:
          title: "Convincing at night, odd by morning"
          body: "You can usually see that a thought was exaggerated, only some hours after it has spoiled your evening. Traps also tend to travel in pairs, with a guess about what someone thinks leading straight to a forecast. Progress mostly means shortening the delay before you notice."
        action:
          title: "Call it by its name"
          body: "Keep your top two traps in mind. When your mood dips suddenly, ask what just went through your head and whether it was one of them. Saying ‘Ah, that one again’ is enough; there is no need to win an argument with it."
          goal: { title: "Name a thinking trap as it happens", category: mind, perWeek: 4 }
      - id: high
        from: 72
        label: "Thoughts are weighing on you"
        meaning: "Harsh or frightening readings of events have been filling many of your days."
        motifs: [lantern, cabin]
        insight:
          title: "Living with a bleak commentator"
          body: "From the first email to the last look in the mirror, something in you supplies the worst interpretation, and it sounds just like the truth. This often goes with being low, anxious or worn out. It says nothing about your intelligence, and these habits can loosen with practice and help."
        action:
          title: "Put one thought on paper"
          body: "Take a single painful thought and set out what supports it, what does not, and what a fair friend would conclude. If thoughts like these are affecting your sleep, work or hope, speak to a doctor or therapist. This is familiar ground to them."
          goal: { title: "Weigh up one painful thought", category: mind, perWeek: 3 }

  - key: all-or-nothing
    name: "All or nothing"
    description: "Seeing things as either a complete success or a complete failure."
    direction: higher-worse
    bands:
      - id: low
        from: 0
        label: "Sees the shades between"
        meaning: "You give partial success its due."
        motifs: [reeds, stepping-stones]
        insight:
          title: "Half a run is still a run"
          body: "When there is no time to clean the kitchen, you do the sink. A missed day does not cancel the week. This unglamorous knack is a large part of how habits survive, since you never have to wait for a fresh Monday to begin again."
        action:
          title: "Use it on something big"
          body: "Think of a project that seems to need a clear weekend you will never get. Give it fifteen untidy minutes. Your ease with the partly done is exactly what such jobs require."
          goal: { title: "Give a big project fifteen minutes", category: growth, perWeek: 2 }
      - id: middle
        from: 3
        label: "All or nothing in a few areas"
        meaning: "In a few areas that matter to you, anything short of right feels like nothing."
        motifs: [cairn, reeds]
        insight:
          title: "‘Well, that’s today ruined’"
          body: "You are reasonable about most things, and then there is the one area, perhaps exercise, money or work, where a single slip ends the whole plan. That slip costs very little. It is the afternoon of not bothering afterwards that does the damage."
        action:
          title: "Divide the day into quarters"
          body: "Treat morning, midday, afternoon and evening as four separate starts. If one goes off the rails, begin again at the next, with no making up for it. Three out of four is a good day."
          goal: { title: "Restart the same day after a slip", category: mind, perWeek: 2 }
      - id: high
        from: 6
        label: "Often thinks all or nothing"
        meaning: "You frequently judge things as either perfect or worthless."
        motifs: [stepping-stones, lantern]
        insight:
          title: "Only two marks available"
          body: "If the choice is between flawless and failed, nearly everything a human being does lands in the second pile. So you can work hard all week and feel that you have nothing to show, or put off starting because the perfect version is out of reach."
        action:
          title: "Score it out of a hundred"
          body: "Whenever you declare something a disaster, give it a number, with zero and a hundred both forbidden. If the meal or the meeting comes out at sixty, spend a moment on what earned the sixty."
          goal: { title: "Rate a ‘failure’ out of a hundred", category: mind, perWeek: 4 }

  - key: overgeneralising
    name: "Always and never"
    description: "Treating one bad experience as the way things always go. Also called overgeneralising."
    direction: higher-worse
    bands:
      - id: low
        from: 0
        label: "Takes setbacks one at a time"
        meaning: "You treat a bad experience as one occasion."
        motifs: [stepping-stones, boat]
        insight:
          title: "That was only Tuesday"
          body: "A flat conversation or a rejected application tells you about that conversation and that application. You can go back to the same place next week with fairly fresh eyes. That gives you a good many more attempts at whatever you want."
        action:
          title: "Give something another go"
          body: "Even you may be carrying an old verdict from school or a first try: cannot draw, hates olives, no good at languages. Put one of them to a small new trial, and see whether it still stands."
          goal: { title: "Retry something I once ruled out", category: growth, perWeek: 1 }
      - id: middle
        from: 3
        label: "Sometimes says ‘typical’"
        meaning: "When a setback resembles an old one, you take it for a pattern."
        motifs: [windmill, reeds]
        insight:
          title: "One let-down calls up its relatives"
          body: "The train is cancelled and you instantly recall every other cancelled train, with none of the hundreds that ran. Memory fetches whatever matches your mood. For an hour or so, that hand-picked sample looks like the story of your life."
        action:
          title: "Put a date on it"
          body: "Listen for ‘always’ and ‘never’ in your own grumbling, and say the sentence again with a time and a place: ‘This morning, in that meeting, I was talked over.’ The smaller version is usually one you can do something about."
          goal: { title: "Swap ‘always’ for ‘this time’", category: mind, perWeek: 3 }
      - id: high
        from: 6
        label: "One setback feels like always"
        meaning: "Single disappointments often turn into rules about your whole life."
        motifs: [lantern, path]
        insight:
          title: "Each no speaks for all the rest"
          body: "One person does not reply, and it means that nobody ever does. Rules like this try to spare you further hurt by telling you not to bother. Since you then stop trying, the exceptions that would disprove them never get a chance to happen."
        action:
          title: "Hunt for the exception"
          body: "Take your most familiar ‘I never’ and search for one time it was untrue, using old photos or messages if memory will not cooperate. Work out what was different that day, and whether you could arrange it again."
          goal: { title: "Find an exception to a gloomy rule", category: mind, perWeek: 3 }

  - key: labelling
    name: "Labelling"
    description: "Summing up yourself or someone else in one harsh word."
    direction: higher-worse
    bands:
      - id: low
        from: 0
        label: "Separates deed from person"
        meaning: "You can dislike an action without making it anyone’s whole character."
        motifs: [bridge, tree]
        insight:
          title: "You think in verbs"
          body: "You forgot the keys; you did not become an idiot. A colleague was rude today and may be pleasant tomorrow. Describing what people did leaves them, and you, room to do something else next time, and makes apologising far less of an ordeal."
        action:
          title: "Peel one off a friend"
          body: "When someone you like calls themselves useless, skip the automatic ‘No, you’re not.’ Remind them of a particular thing you saw them do that does not fit the word. Evidence is harder to wave away than kindness."
          goal: { title: "Answer a friend’s put-down with a fact", category: social, perWeek: 1 }
      - id: middle
        from: 3
        label: "Reaches for labels when cross"
        meaning: "In a frustrated moment you call yourself or others names that you later drop."
        motifs: [reeds, waterfall]
        insight:
          title: "Muttered, and half meant"
          body: "‘Idiot,’ you say, to the driver in front or to yourself over a missing attachment. Asked later, you would say that it was just an expression. Still, the word closes the case early, before you get to the more useful matter of how it happened."
        action:
          title: "Tell the longer, duller version"
          body: "Follow any name you call someone, yourself included, with a plain account: ‘I sent it in a hurry because I was late for lunch.’ Notice that this version nearly always contains a hint about what to change."
          goal: { title: "Replace a label with what happened", category: mind, perWeek: 3 }
      - id: high
        from: 6
        label: "Harsh labels stick"
        meaning: "You often turn a mistake into a verdict on a whole person."
        motifs: [cabin, wildflowers]
        insight:
          title: "A word you have heard too often"
          body: "There is probably one particular word, and it arrives so promptly that it feels like plain description. Repetition does that. No single word could cover someone who has done as many different things as you have, even since this morning."
        action:
          title: "Put the word in quotation marks"
          body: "When the label comes, restate it as ‘I’m having the thought that…’ and say the whole sentence slowly. You need not replace it with praise. Hearing it as something your mind says is enough to open a little gap."
          goal: { title: "Step back from a harsh label", category: mind, perWeek: 5 }

  - key: shoulds
    name: "Shoulds and musts"
    description: "Holding yourself and others to rigid rules about how things ought to be."
    direction: higher-worse
    bands:
      - id: low
        from: 0
        label: "Holds shoulds lightly"
        meaning: "Your standards work as preferences and leave room for real life."
        motifs: [birds, reeds]
        insight:
          title: "Nobody is taking the register"
          body: "There are things you would like to have done by now, and they do not follow you around with a clipboard. Other people get similar slack. When you do make an effort, it tends to come from wanting the result more than from fearing the guilt."
        action:
          title: "Give a wish a time slot"
          body: "With no inner nagging, things you care about can drift for ages. Choose something that you would really like to do, and that nobody will ever chase you for, and put it in the diary this week."
          goal: { title: "Schedule something I want to do", category: growth, perWeek: 1 }
      - id: middle
        from: 3
        label: "Nagged by a few shoulds"
        meaning: "Some rules about how you or others ought to be take the shine off your days."
        motifs: [cairn, jetty]
        insight:
          title: "A free hour with a faint hum of guilt"
          body: "You are watching something enjoyable and part of you is pointing at the ironing. Some of your shoulds are your real values speaking. Others were picked up from a parent, a first boss or the internet, and have never been asked to show their papers."
        action:
          title: "Ask who says so"
          body: "Catch a should and try it as ‘I want to, because…’ If an honest ending comes, keep the rule. If all you can find is someone else’s voice, skip it once on purpose and see what follows."
          goal: { title: "Question one of my shoulds", category: mind, perWeek: 2 }
      - id: high
        from: 6
        label: "Lives under strict shoulds"
        meaning: "Demanding rules often leave you guilty about yourself or resentful of others."
        motifs: [jetty, birds]
        insight:
          title: "The best you can do is break even"
          body: "Meeting a should earns nothing, since it was only what you were supposed to do, while missing one earns guilt. There may even be rules about what you are allowed to feel. Watching other people ignore the whole code and sleep soundly can be infuriating."
        action:
          title: "Take twenty unearned minutes"
          body: "Do something pleasant while jobs remain undone. Guilt will come along, so let it sit there without obeying it or telling yourself that you should be more relaxed. It tends to get quieter with each repeat."
          goal: { title: "Rest before everything is finished", category: mind, perWeek: 3 }

  - key: fortune-telling
    name: "Fortune telling"
    description: "Feeling certain in advance that things will turn out badly."
    direction: higher-worse
    bands:
      - id: low
        from: 0
        label: "Lets the future stay open"
        meaning: "You are willing to find out how things go."
        motifs: [boat, balloon]
        insight:
          title: "‘We’ll see’ is a real answer for you"
          body: "An interview or a party sits in your diary without a result already attached. So you turn up to things, and some of them go unexpectedly well. When one does go badly, you have at least only had to live through it once."
        action:
          title: "Enter for a long shot"
          body: "Since you do not reject yourself in advance, make use of it. Send a request that will probably be declined and would be wonderful if it were not: the pitch, the invitation, the question about a discount."
          goal: { title: "Ask for something unlikely", category: growth, perWeek: 1 }
      - id: middle
        from: 3
        label: "Forecasts the odd flop"
        meaning: "Before certain events you assume the worst, and are often pleasantly surprised."
        motifs: [lighthouse, path]
        insight:
          title: "‘It was actually fine’"
          body: "You say this rather a lot, on the way home from things you had wanted to cancel. The odd part is that the forecaster keeps its job. Each good outcome gets filed as a surprise and forgotten, so that the next prediction sounds as confident as ever."
        action:
          title: "Keep the forecaster’s score"
          body: "Before something you are dreading, predict out of ten how bad it will be, and add the real figure afterwards. Half a dozen pairs will show you roughly how much to knock off future estimates."
          goal: { title: "Compare a forecast with the outcome", category: mind, perWeek: 2 }
      - id: high
        from: 6
        label: "Often sure it will go badly"
        meaning: "Gloomy predictions feel like knowledge and often decide what you attempt."
        motifs: [lantern, stepping-stones]
        insight:
          title: "Turned down before you have asked"
          body: "You know that they will say no, so the form stays unsent. It feels like realism, and it does protect you from one kind of disappointment. But staying at home produces the same result as the prediction, which makes it look right without its ever being tested."
        action:
          title: "Run a cheap experiment"
          body: "Find a prediction that would cost little to get wrong, such as ‘I won’t enjoy the walk’ or ‘She won’t want coffee.’ Go ahead purely to collect the result. You are allowed to remain pessimistic throughout."
          goal: { title: "Test one gloomy prediction", category: growth, perWeek: 2 }

  - key: what-ifs
    name: "What ifs"
    description: "Asking one anxious question after another, with no answer ever being enough."
    direction: higher-worse
    bands:
      - id: low
        from: 0
        label: "Few what-ifs"
        meaning: "You think about a risk once and then get on with things."
        motifs: [bridge, boat]
        insight:
          title: "A small suitcase"
          body: "You pack for the likely weather and assume that there will be shops. Underneath is a quiet belief that you will cope with whatever turns up. Someone who worries more may find this either very soothing or slightly maddening."
        action:
          title: "Carry one worry for someone"
          body: "If a person near you does all the anticipating, take one item off them completely: ‘I’ll check the times and the tickets.’ That will do more for them than being told it will all be fine."
          goal: { title: "Take a job off a worrier’s list", category: social, perWeek: 1 }
      - id: middle
        from: 3
        label: "What-ifs before big days"
        meaning: "Uncertain occasions set off a run of questions that goes beyond useful planning."
        motifs: [lighthouse, reeds]
        insight:
          title: "The first two questions are useful"
          body: "What if there is traffic? You leave earlier. What if there is no parking? You look it up. Somewhere after that, the questions stop producing anything to do, yet they carry on in the same responsible voice, so it is hard to tell when planning ended."
        action:
          title: "Finish it with ‘then I will’"
          body: "Give each what-if one practical ending: ‘then I will ring and say I’m late.’ If the same question comes back, or it has no ending that you could act on, take that as the signal to turn to something else."
          goal: { title: "Answer a what-if once, then move on", category: mind, perWeek: 3 }
      - id: high
        from: 6
        label: "Caught in chains of what-ifs"
        meaning: "Anxious questions multiply on many days, and answers bring only brief relief."
        motifs: [jetty, cabin]
        insight:
          title: "Every answer has a ‘yes, but’"
          body: "You look it up, ask someone, feel better for five minutes, and then think of the case they did not cover. What you are after is certainty, which no amount of thinking can supply. Meanwhile you get the tiredness of many emergencies that never took place."
        action:
          title: "Answer with a maybe"
          body: "Choose an everyday what-if that you have already checked once. When it comes round again, reply ‘Maybe so, maybe not’ and carry on with what is in your hands, with no searching or asking. It will feel unfinished at first. Given nothing to work with, the next question is often slower to come."
          goal: { title: "Leave one what-if unanswered", category: mind, perWeek: 5 }

  - key: mind-reading
    name: "Mind reading"
    description: "Assuming that you know what others think of you, and that it is bad."
    direction: higher-worse
    bands:
      - id: low
        from: 0
        label: "Seldom assumes disapproval"
        meaning: "You go by what people say and do, and seldom supply hidden criticism."
        motifs: [birds, bridge]
        insight:
          title: "A yawn means they are tired"
          body: "You assume that if someone has a problem with you, they will mention it. This leaves your attention free for the conversation itself, which probably makes you better company. Just occasionally, someone who hints instead of speaking will go unheard."
        action:
          title: "Leave a door open for the hinters"
          body: "After agreeing on a plan with someone reserved, add, ‘Is there anything about that you’d rather change?’ and wait a beat longer than feels natural. You get the real information without having to guess at it."
          goal: { title: "Invite a quiet person’s real view", category: social, perWeek: 1 }
      - id: middle
        from: 3
        label: "Reads into some silences"
        meaning: "With people who are hard to read, you tend to guess at disapproval."
        motifs: [heron, reeds]
        insight:
          title: "The one unsmiling face"
          body: "With warm people you are at ease. It is the neutral ones who get a script written for them, and it is striking how often they turn out to be thinking exactly what you already feared about yourself. That coincidence is a clue to who wrote it."
        action:
          title: "Think of three other captions"
          body: "Picture the frown or the curt reply as a photograph, and invent three captions that have nothing to do with you: toothache, a deadline, needs new glasses. You need not believe them, only see that they fit equally well."
          goal: { title: "Find other reasons for a look or tone", category: mind, perWeek: 3 }
      - id: high
        from: 6
        label: "Often assumes disapproval"
        meaning: "You frequently feel sure that people are thinking badly of you."
        motifs: [campfire, lantern]
        insight:
          title: "Answering things nobody said"
          body: "You apologise for boring someone who was enjoying the story, or keep away from a person who you have decided dislikes you. They see you withdraw and grow more careful in turn, which looks like proof. Two people can end up distant over a thought neither of them had."
        action:
          title: "Check one guess with its owner"
          body: "With somebody kind, try: ‘I got it into my head that you were annoyed yesterday. Were you?’ Pay attention to what was really on their mind. It is often something you could never have guessed."
          goal: { title: "Check a guess about what someone thinks", category: social, perWeek: 1 }

  - key: jumping
    name: "Jumping to conclusions"
    description: "Settling on an explanation before you have enough to go on."
    direction: higher-worse
    bands:
      - id: low
        from: 0
        label: "Waits for the facts"
        meaning: "You can leave a thing unexplained until you know more."
        motifs: [heron, cairn]
        insight:
          title: "You read to the end of the email"
          body: "While others are reacting to the headline, you are wondering what has been left out. You can put up with not knowing for an afternoon. It means that you have fewer messages to take back, even if you sometimes look slow to be outraged."
        action:
          title: "Ask the slowing question"
          body: "When a group you are in is racing towards a verdict, put in a friendly ‘What do we know for certain so far?’ Your habit is at its most valuable in the rooms where nobody else has it."
          goal: { title: "Ask what we know for certain", category: social, perWeek: 1 }
      - id: middle
        from: 3
        label: "Sometimes decides too soon"
        meaning: "When hurried or uneasy, you take the first explanation that fits."
        motifs: [stepping-stones, birds]
        insight:
          title: "It was in your other coat"
          body: "For ten minutes the wallet had definitely been stolen. Your quick readings are right often enough to be trusted, and the wrong ones feel exactly the same from inside. They tend to come when a bad answer seems easier to bear than an open question."
        action:
          title: "Read it twice"
          body: "If a message gives you a jolt, stand up, get a glass of water and go through it again slowly before replying. Look for what it literally says, and for any part that you supplied yourself."
          goal: { title: "Reread before I react", category: mind, perWeek: 3 }
      - id: high
        from: 6
        label: "Leaps from clue to verdict"
        meaning: "You often build a firm conclusion on a scrap of information."
        motifs: [jetty, stepping-stones]
        insight:
          title: "The whole story from one line"
          body: "A missed call, and within seconds you have the cause, the culprit and your reply. A mind this quick at joining dots can be a gift. The cost is that you go through real anger or fright, and sometimes act on it, over events that turn out not to have happened."
        action:
          title: "Get one more fact first"
          body: "Unless someone’s safety is at stake, make it a rule that a conclusion needs a second piece of evidence before you do anything about it. Ask what you would expect to see if you were wrong, and go and look for that."
          goal: { title: "Find a second fact before acting", category: mind, perWeek: 4 }

  - key: emotional-reasoning
    name: "Feelings as facts"
    description: "Taking a strong feeling as proof that something is true. Also called emotional reasoning."
    direction: higher-worse
    bands:
      - id: low
        from: 0
        label: "Tells feelings from facts"
        meaning: "You can feel something strongly and still ask whether it is so."
        motifs: [lighthouse, jetty]
        insight:
          title: "Nervous, and boarding anyway"
          body: "You can feel like a fraud and know that you are qualified, or feel gloomy and suspect that you need lunch. A feeling gets a hearing from you without getting the final say. The only thing to watch is dismissing one that has a point."
        action:
          title: "Follow up a lingering hunch"
          body: "If the same unease has visited three times about the same matter, treat it as a lead. Spend five minutes looking into what might be behind it, such as a bill, a symptom or a friend who has gone quiet."
          goal: { title: "Look into a recurring hunch", category: mind, perWeek: 1 }
      - id: middle
        from: 3
        label: "Swayed by strong moods"
        meaning: "When a feeling is intense, it colours what you believe until it passes."
        motifs: [waterfall, reeds]
        insight:
          title: "Same life, different Sunday"
          body: "One evening your job is a dead end and your friendships are thin. Two days later, with no change in the facts, both are rather good. You know this about yourself, although the knowledge has a way of being unavailable on the evening in question."
        action:
          title: "Get a second opinion from tomorrow"
          body: "When a mood hands you a large conclusion, agree to review it after food and a night’s sleep. Whatever still seems true at eleven the next morning deserves your attention. Let the rest go without ceremony."
          goal: { title: "Sleep on a mood’s conclusion", category: mind, perWeek: 2 }
      - id: high
        from: 6
        label: "Feelings pass for proof"
        meaning: "Feeling guilty, afraid or inadequate often convinces you that you have reason to be."
        motifs: [lantern, tree]
        insight:
          title: "The feeling comes first, then finds a reason"
          body: "You wake with dread and search the day for what must be wrong. You feel guilty after saying no, and conclude that it was selfish. The feelings are entirely real. Like a smoke alarm, though, they make the same noise for toast as for a fire."
        action:
          title: "Make it two sentences"
          body: "Say ‘I feel…’ and name the emotion. Then, separately, say ‘What I know is…’ and list only things that another person could confirm. Let both be true, and base your next step on the second. The exception is feeling unsafe with someone, which is reason enough to get away."
          goal: { title: "Separate what I feel from what I know", category: mind, perWeek: 4 }

  - key: mental-filter
    name: "The dark filter"
    description: "Fixing on one bad detail until it hides everything else."
    direction: higher-worse
    bands:
      - id: low
        from: 0
        label: "Takes in the whole picture"
        meaning: "One bad detail seldom spoils the rest for you."
        motifs: [balloon, wildflowers]
        insight:
          title: "It rained, and it was a lovely trip"
          body: "You remember the wrong turning and also the view. Because the good parts stay in the record, criticism reaches you with some padding around it, and you can look at it without feeling that it is all there is."
        action:
          title: "Be the one who remembers the good bit"
          body: "When a shared day or project is being picked over, let the complaints have their turn and then add one specific thing that went well. Other people may honestly have lost sight of it."
          goal: { title: "Remind others of what went well", category: social, perWeek: 1 }
      - id: middle
        from: 3
        label: "Snags on the odd flaw"
        meaning: "You see the good, though a criticism or a slip gets more than its share of attention."
        motifs: [heron, wildflowers]
        insight:
          title: "You can quote the criticism exactly"
          body: "There were five nice comments, which you recall as ‘some nice comments’, and one reservation, which you have word for word. You know that the overall verdict was good. It is just that only one part of it was stored in any detail."
        action:
          title: "Give the praise equal time"
          body: "Go back to a piece of feedback and read the favourable lines as slowly as you read the other one. Learn one of them by heart. It came from the same person, whose judgement you evidently respect."
          goal: { title: "Reread the good part of some feedback", category: mind, perWeek: 1 }
      - id: high
        from: 6
        label: "The bad bit fills the frame"
        meaning: "What went wrong is often all that you can see of a day."
        motifs: [lantern, wildflowers]
        insight:
          title: "Sixteen hours, one clip"
          body: "Asked about your day, you get the awkward thirty seconds by the lift, on a loop. The decent coffee and the solved problem did happen, but left no mark. String enough such days together and life looks much bleaker than it was to live."
        action:
          title: "Replay the day in order"
          body: "At night, walk through the day from waking, hour by hour, including the neutral and mildly pleasant parts. When you reach the bad moment, give it its true length and keep going until you get to bedtime."
          goal: { title: "Recall the whole day, in order", category: mind, perWeek: 5 }

  - key: discounting
    name: "Discounting the good"
    description: "Explaining away your successes and other people’s praise."
    direction: higher-worse
    bands:
      - id: low
        from: 0
        label: "Lets good things count"
        meaning: "You can accept praise and take fair credit."
        motifs: [wildflowers, cairn]
        insight:
          title: "‘Thanks, I was pleased with it’"
          body: "You can say that without blushing or boasting. Successes get added to your idea of yourself, so there is something to draw on when you face a new challenge. You are also satisfying to compliment, which means that people keep doing it."
        action:
          title: "Trace a success to its cause"
          body: "Take something that went well this week and identify the choice of yours that mattered most. Was it starting early, asking someone, cutting it short? Credit becomes more useful once it tells you what to repeat."
          goal: { title: "Work out why something went well", category: growth, perWeek: 1 }
      - id: middle
        from: 3
        label: "Takes credit with a ‘but’"
        meaning: "You accept some successes and shave the value off others."
        motifs: [cairn, reeds]
        insight:
          title: "If it came easily, it does not count"
          body: "You will take credit for what half killed you. Things that you do well without strain get ‘Oh, it was nothing.’ Those may be your real talents, and they are hard for you to see for the very reason that they feel like nothing."
        action:
          title: "Watch a beginner try it"
          body: "Take something that you dismiss as easy, whether calming a customer or cooking without a recipe, and list the steps as if for a person who has never done it. Include every small judgement. The length of the list is what ‘nothing’ consists of."
          goal: { title: "Give myself credit for an ‘easy’ thing", category: mind, perWeek: 2 }
      - id: high
        from: 6
        label: "Explains away the good"
        meaning: "Praise and success are regularly put down to luck, politeness or low standards."
        motifs: [cairn, lantern]
        insight:
          title: "Two standards of evidence"
          body: "Praise is only politeness and success is only luck, while any criticism is admitted without question. Under those rules, no achievement could ever be large enough to change your mind. That is why working harder has not brought the confidence that you expected it to."
        action:
          title: "Keep a record with no commentary"
          body: "Start a list of things you did and kind things said to you, entered as bare facts. Explanations are not allowed on the page. Once a week, read it as if it described a stranger, and ask what you would make of them."
          goal: { title: "Log one thing I did well", category: mind, perWeek: 5 }

  - key: magnifying
    name: "Magnifying"
    description: "Seeing a small problem or mistake as enormous."
    direction: higher-worse
    bands:
      - id: low
        from: 0
        label: "Keeps molehills small"
        meaning: "Your reaction to a mishap usually matches its size."
        motifs: [tree, jetty]
        insight:
          title: "Annoying, and that is all"
          body: "A typo goes out or a pan burns, and you swear and deal with it. By evening you would have to think to remember it. People may bring you their mishaps just to see them shrink, provided that you do not shrink them too briskly."
        action:
          title: "Sympathy first, scale second"
          body: "When someone is distraught over what looks minor to you, hold back ‘It’s no big deal.’ Begin with ‘What a horrible feeling’ and ask what they fear will follow. Your calm will get through better afterwards."
          goal: { title: "Hear out a worry before shrinking it", category: social, perWeek: 1 }
      - id: middle
        from: 3
        label: "Mishaps loom for a while"
        meaning: "Small problems can look huge at first and return to size within a day or so."
        motifs: [waterfall, path]
        insight:
          title: "Enormous for about an hour"
          body: "You spot the mistake and go hot all over, and for a while it is the largest object in the world. Then it deflates. Try to recall what had you feeling this way a month ago; the difficulty of doing so is rather informative."
        action:
          title: "Estimate its shelf life"
          body: "In the first hot minute, ask how long this will really matter: an hour, a week, a year? Set a reminder for that time with a word about the problem. When it goes off, see whether you still care."
          goal: { title: "Ask how long a problem will matter", category: mind, perWeek: 2 }
      - id: high
        from: 6
        label: "Small slips feel enormous"
        meaning: "Everyday problems often hit you with the force of emergencies."
        motifs: [cabin, jetty]
        insight:
          title: "Everything arrives marked urgent"
          body: "A wrong word, an odd noise from the boiler and a real crisis all get the same full alarm. Being told that you are overreacting only adds embarrassment. What drops out of the picture each time is you, and your long record of sorting such things out."
        action:
          title: "Breathe out, then find the next step"
          body: "Take five slow breaths, making each out-breath the longer half. Then ask only what a sensible person would do in the next ten minutes, and do that. It is often one short message, and sometimes nothing at all."
          goal: { title: "Slow down and take one next step", category: mind, perWeek: 4 }

  - key: comparing
    name: "Unfair comparing"
    description: "Measuring yourself against people who seem to be doing better, and ignoring the rest."
    direction: higher-worse
    bands:
      - id: low
        from: 0
        label: "Seldom feels behind others"
        meaning: "Other people’s successes seldom make you feel smaller."
        motifs: [boat, tree]
        insight:
          title: "Their news is about them"
          body: "A friend gets the house or the promotion and your main reaction is to want to hear about it. You have some private sense of what a good life would be for you. That lets you stay close to impressive people and enjoy them."
        action:
          title: "Borrow from someone ahead"
          body: "Since excellence does not sting you, get nearer to it. Watch someone who is better at a thing you care about, pick out one particular habit of theirs, and try it for yourself."
          goal: { title: "Copy a habit from someone I admire", category: growth, perWeek: 1 }
      - id: middle
        from: 3
        label: "Compares in tender spots"
        meaning: "Certain people or subjects leave you feeling behind."
        motifs: [heron, path]
        insight:
          title: "Pleased with it until you saw theirs"
          body: "Your run, your cake or your pay rise was a good one for most of the afternoon. Then you heard about somebody else’s, and it shrank without changing at all. You seldom ask how long they have been at it or what help they had, so the contest is lost before the terms are known."
        action:
          title: "Fill in the rest of the field"
          body: "When one person’s result makes yours look small, call to mind five others who set out when you did, taking them as they come. Include whoever gave up or never began. You had been measuring yourself against a sample of one, picked for being in front."
          goal: { title: "Widen an unfair comparison", category: mind, perWeek: 2 }
      - id: high
        from: 6
        label: "Often feels behind others"
        meaning: "You regularly set yourself against other people’s best and come off worse."
        motifs: [path, lantern]
        insight:
          title: "Late, by a timetable nobody wrote"
          body: "You find out someone’s age and do the subtraction at once. Every engagement, promotion and set of door keys is a train that you have missed. Because you only ever look at who is ahead, any progress of yours just brings new people into view, and the gap stays the same."
        action:
          title: "Change who you are up against"
          body: "When the urge to rank yourself comes, choose the one rival who had your exact start and your exact luck: yourself, three years ago. Name something that you can do, understand or bear now that you could not then."
          goal: { title: "Compare only with my earlier self", category: mind, perWeek: 3 }

  - key: personalising
    name: "Taking it personally"
    description: "Assuming that events are your fault or aimed at you. Also called personalising."
    direction: higher-worse
    bands:
      - id: low
        from: 0
        label: "Seldom takes things personally"
        meaning: "You leave other people’s moods and plain bad luck where they belong."
        motifs: [birds, lighthouse]
        insight:
          title: "Other people have their own weather"
          body: "A colleague bangs a drawer and you wonder what is up with them, without starting an inquiry into yourself. Because you are not busy feeling accused, you can stay near a person in a bad mood and even be some use."
        action:
          title: "Check on the grumpy one"
          body: "People who are out of sorts tend to get avoided by everyone who fears being the cause. You are well placed to go the other way. Offer a drink or a simple ‘Rough day?’ and leave it there."
          goal: { title: "Be kind to someone out of sorts", category: social, perWeek: 1 }
      - id: middle
        from: 3
        label: "Sometimes asks ‘was it me?’"
        meaning: "With people or occasions you care about, you assume more responsibility than is yours."
        motifs: [reeds, campfire]
        insight:
          title: "You chose the restaurant"
          body: "It was your suggestion, so the slow service is somehow your doing, and you cannot taste your food until everyone looks happy. It comes from being considerate. But suggesting, inviting or merely being present is a long way from causing, and the others have probably not connected it with you at all."
        action:
          title: "Swap places with the host"
          body: "Recall an outing that a friend arranged and that went a bit wrong. Did you hold them responsible for the rain or the queue? Assume that your companions are as reasonable as you were, say ‘What bad luck’ in place of ‘Sorry’, and go back to your meal."
          goal: { title: "Skip an apology I do not owe", category: social, perWeek: 3 }
      - id: high
        from: 6
        label: "Quick to feel at fault"
        meaning: "You often take moods, mishaps and chance remarks to be about you."
        motifs: [cabin, birds]
        insight:
          title: "The first suspect in every case"
          body: "Someone sighs in the next room and you begin reviewing your conduct. It is a heavy job, being answerable for everyone’s state of mind, and it comes with none of the powers you would need. Most of what moves other people happened before you walked in."
        action:
          title: "Slice the pie, and go last"
          body: "Draw a circle for something you feel responsible for. Give a slice to every other cause first: other people’s choices, timing, tiredness, luck. Whatever remains is yours, and it is usually a portion that one person can manage."
          goal: { title: "Share out the causes of a mishap", category: mind, perWeek: 2 }

  - key: blaming
    name: "Blaming"
    description: "Placing the whole cause of your troubles or feelings with other people."
    direction: higher-worse
    bands:
      - id: low
        from: 0
        label: "Rarely hunts for a culprit"
        meaning: "When things go wrong you are more interested in the fix than in the fault."
        motifs: [windmill, bridge]
        insight:
          title: "Straight to the mop"
          body: "Something is spilled, and who left it there strikes you as a question for later, if ever. People tend to own up to you sooner as a result. Do remember that sometimes it really is someone else’s doing, and saying so is no trap."
        action:
          title: "Mention the repeat offence"
          body: "If you keep quietly fixing the same problem for the same person, let them know, in a friendly way, what happens and what would help. They may have no idea that there has been anything to fix."
          goal: { title: "Speak up about a recurring snag", category: social, perWeek: 1 }
      - id: middle
        from: 3
        label: "Points the finger at first"
        meaning: "Your first reaction is to find who is at fault, and your own part occurs to you later."
        motifs: [waterfall, bridge]
        insight:
          title: "‘Who moved my keys?’"
          body: "The question is out before you have checked your pocket. A flash of blame gives frustration somewhere to go, and you generally arrive at a fairer view by yourself. The people nearby, however, heard the first version and may never be told about the second."
        action:
          title: "Publish the correction"
          body: "When you realise that it was partly you, or nobody, say so aloud to whoever got the glare: ‘That was my own rushing, sorry.’ It takes five seconds, and doing it regularly tends to slow the next accusation."
          goal: { title: "Own my part out loud", category: social, perWeek: 2 }
      - id: high
        from: 6
        label: "Blame takes up a lot of room"
        meaning: "Much of your thinking goes on how others have caused your difficulties."
        motifs: [path, stepping-stones]
        insight:
          title: "Waiting for them to put it right"
          body: "You may have a strong case, and you have probably gone through it many times. Real wrongs deserve to be named, and mistreatment is never your fault. With everyday grievances, though, there is a snag: if the whole cause lies with them, so does all the power to improve your week."
        action:
          title: "Find the part that you can move"
          body: "Take one grievance and suppose that the other person will never change or apologise. Ask what you would then do to make things better for yourself, and begin on it. This lets nobody off; it only ends the waiting."
          goal: { title: "Act on the part I can change", category: growth, perWeek: 2 }

items:
  - { scale: mental-filter, text: "One awkward moment was all I could remember of a decent day." }
  - { scale: shoulds, text: "I spoiled a rest by telling myself I ought to be doing something." }
  - { scale: fortune-telling, text: "I decided that something would go badly before it had begun." }
  - { scale: blaming, text: "When something went wrong, my first thought was who else had caused it." }
  - { scale: all-or-nothing, text: "I wrote off a whole effort because one part fell short." }
  - { scale: mind-reading, text: "I felt sure that someone found me dull, though they had said nothing of the kind." }
  - { scale: discounting, text: "I put something I did well down to luck." }
  - { scale: what-ifs, text: "One ‘what if’ led to another until I was far from the real problem." }
  - { scale: labelling, text: "I called myself a name, such as idiot or failure, over a slip." }
  - { scale: jumping, text: "I made up my mind about a situation after hearing only a fragment." }
  - { scale: comparing, text: "Someone else’s good news made my own life look poor." }
  - { scale: emotional-reasoning, text: "I took feeling nervous as a sign that something really was wrong." }
  - { scale: overgeneralising, text: "After one setback, I thought, ‘This always happens to me.’" }
  - { scale: personalising, text: "I assumed that I was the cause of someone’s bad mood." }
  - { scale: magnifying, text: "A small mistake felt like a disaster." }
  - { scale: fortune-telling, text: "I skipped trying something because I already ‘knew’ how it would end." }
  - { scale: discounting, text: "I dismissed a compliment as mere politeness." }
  - { scale: all-or-nothing, text: "After one lapse in a plan, I gave up on the rest of the day." }
  - { scale: jumping, text: "I reacted to a message before taking in what it really said." }
  - { scale: shoulds, text: "I stewed because someone did things differently from how I think they must be done." }
  - { scale: mental-filter, text: "I fixed on one critical remark and lost sight of the kind ones." }
  - { scale: emotional-reasoning, text: "Because I felt guilty, I concluded that I had done something wrong." }
  - { scale: blaming, text: "I held someone else entirely responsible for my mood." }
  - { scale: what-ifs, text: "As soon as one worry was answered, I thought of another possibility." }
  - { scale: overgeneralising, text: "One poor attempt convinced me that I would never get the hang of something." }
  - { scale: mind-reading, text: "I read disapproval into a neutral face or a short reply." }
  - { scale: magnifying, text: "I treated an everyday hitch as an emergency." }
  - { scale: comparing, text: "I judged my ability against someone with far more practice or advantages." }
  - { scale: labelling, text: "I summed up a whole person in one harsh word because of a single act." }
  - { scale: personalising, text: "I felt at fault for something that was outside my control." }
  - { scale: jumping, text: "I seized on the first explanation for a problem and looked no further." }
  - { scale: all-or-nothing, text: "I felt that a task had to be done perfectly or left alone." }
  - { scale: what-ifs, text: "Imagining unlikely mishaps held me up over a simple decision." }
  - { scale: mental-filter, text: "Looking at something I had done, I could see only the flaws." }
  - { scale: overgeneralising, text: "One person let me down and I decided that people are all like that." }
  - { scale: shoulds, text: "I told myself that I should be over something by now." }
  - { scale: personalising, text: "I took a general remark as a dig at me." }
  - { scale: fortune-telling, text: "While waiting for an answer, I treated bad news as certain." }
  - { scale: labelling, text: "I took a weak moment as showing the kind of person I really am." }
  - { scale: discounting, text: "I told myself that an achievement was worthless because anyone could have done it." }
  - { scale: blaming, text: "I went over someone else’s part in a problem while skipping my own." }
  - { scale: magnifying, text: "A minor shortcoming of mine seemed huge and glaring." }
  - { scale: mind-reading, text: "I changed what I did because of what I imagined someone was thinking." }
  - { scale: emotional-reasoning, text: "A job felt overwhelming, so I believed that it was impossible." }
  - { scale: comparing, text: "I felt behind in life after looking only at people who seem ahead." }
