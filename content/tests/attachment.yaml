id: attachment
version: 1
revision: 1
title: "Attachment style"
area: family_love
access: free
icon: link
minutes: 5
scoring: mean
lead: standout
purpose: "How sure of people you feel, and how close you let them come: with family, friends, partners and mentors."
audience: "Any adult, single or not, whatever shape your family takes."
instructions: "You will be asked about four kinds of people: a friend, family, a partner and someone who guides you, such as a teacher or manager. Keep one person in mind for each. If nobody fills that place now, answer for someone who once did, or for how you expect you would feel."
prompt: "With the people who matter to me…"
answers:
  scale: likert7
  labels: ["Strongly disagree", "Disagree", "Slightly disagree", "In between", "Slightly agree", "Agree", "Strongly agree"]

evidence:
  level: research-based
  model: "Two dimensions of attachment · Fraley and others, 2000 and 2011"
  measures: "How much you worry about losing people (attachment anxiety) and how much distance you keep (attachment avoidance), overall and in four kinds of relationship."
  origin: "We wrote these questions ourselves. The research we follow asks about mother, father, partner and friend; we ask about family and a mentor in place of two parents, so that everyone can answer."
  licence: "The questions are Tarn’s own. No published questionnaire is reproduced."
  reliability: "Not measured for these questions."
  sample: "None. Your scores are not compared with other people’s, and the bands are descriptions, not tested cut-offs."
  limits:
    - "Attachment comes in degrees, so we give no type. Low on both dimensions is what is often called secure, and high on both is often called fearful."
    - "Worry or distance can be a sensible response to someone who has been unreliable or unkind."
    - "Your answers describe the present. They cannot tell you what happened in your childhood, and they can change."
    - "Where you answered from memory or imagination, treat that score, and its share of the overall ones, as a rough guess."
  sources:
    - citation: "Fraley, Waller & Brennan (2000). An item response theory analysis of self-report measures of adult attachment. Journal of Personality and Social Psychology, 78, 350–365."
      url: "https://doi.org/10.1037/0022-3514.78.2.350"
    - citation: "Fraley, Heffernan, Vicary & Brumbaugh (2011). The Experiences in Close Relationships–Relationship Structures questionnaire. Psychological Assessment, 23, 615–625."
      url: "https://doi.org/10.1037/a0022898"

scales:
  - key: anxiety
    name: "Worry about losing people"
    description: "How alert you are to signs that someone is going off you, across all four relationships. Researchers call this attachment anxiety."
    direction: neutral
    parts: [friend-anxiety, family-anxiety, partner-anxiety, mentor-anxiety]
    bands:
      - id: low
        from: 1
        label: "Sure of being wanted"
        meaning: "You generally assume that people who cared about you yesterday still do today."
        motifs: [tree, swans]
        insight:
          title: "Silence is only silence"
          body: "A message sits unanswered all afternoon and you assume they are busy, if you notice at all. You carry people’s affection around with you and seldom need to check on it. That can make it puzzling when someone else needs to hear the same reassurance twice."
        action:
          title: "Say what seems obvious"
          body: "Someone close to you may be less certain of your affection than you are of theirs. Tell them something you assumed they knew: that you look forward to seeing them, or that last week’s squabble changed nothing."
          goal: { title: "Tell someone they matter to me", category: love, perWeek: 2 }
      - id: middle
        from: 2.8
        label: "Steady until signals blur"
        meaning: "You usually feel wanted, and doubt creeps in when someone is hard to read."
        motifs: [reeds, bridge]
        insight:
          title: "Doubt picks its moments"
          body: "On a good day a one-word reply is just brief. After a bad night, or from one particular person, the same word can occupy you until lunch. Look at your four relationships separately: a middling score can hide three calm ones and one tender spot."
        action:
          title: "Find out what sets it off"
          body: "When you next wonder where you stand with someone, note who it was, what they did and how your day had been going. After a few entries, see which repeats: the person, the signal or your own tiredness."
          goal: { title: "Note what set off a doubt", category: mind, perWeek: 2 }
      - id: high
        from: 4.4
        label: "Alert to losing people"
        meaning: "You care deeply about your bonds and are quick to fear that one is slipping."
        motifs: [lantern, cabin]
        insight:
          title: "You feel every change in the air"
          body: "You catch the missing kiss at the end of a message and the hug that ended early. Often you have seen something real, such as tiredness or distraction. The painful part is the next step, where it becomes a sign that you are losing them. That step can be unlearned."
        action:
          title: "Settle first, then reach out"
          body: "When the urge to check or apologise arrives, give yourself twenty minutes of something physical: a walk, a shower, chopping vegetables. If you still want contact afterwards, send one plain, friendly message and let it be the only one."
          goal: { title: "Settle before seeking reassurance", category: mind, perWeek: 3 }

  - key: avoidance
    name: "Keeping your distance"
    description: "How far you prefer to rely on yourself and keep your feelings private, across all four relationships. Researchers call this attachment avoidance."
    direction: neutral
    parts: [friend-avoidance, family-avoidance, partner-avoidance, mentor-avoidance]
    bands:
      - id: low
        from: 1
        label: "At ease with closeness"
        meaning: "You let people see how you are, and accept their care without much struggle."
        motifs: [campfire, bridge]
        insight:
          title: "Your first thought is who to tell"
          body: "Good news or bad, you are reaching for the phone before it has sunk in. Needing people does not feel like a weakness to you. Bear in mind that some of those who love you recover best alone, and their closed door is no comment on you."
        action:
          title: "Offer company without questions"
          body: "Think of someone more private than you. Suggest something side by side, such as a drive, a film or an errand, and leave the subject of feelings to them. For some people this is exactly what closeness looks like."
          goal: { title: "Spend quiet time beside someone", category: social, perWeek: 1 }
      - id: middle
        from: 2.9
        label: "Opens up by degrees"
        meaning: "You let some people in, some of the way, and keep the rawest things to yourself."
        motifs: [stepping-stones, jetty]
        insight:
          title: "People get the story afterwards"
          body: "You will talk about a hard month, usually once it is over and has a tidy ending. People feel they know you, and still find themselves saying, ‘I had no idea.’ You keep your composure that way, and miss some of the help you could have had."
        action:
          title: "Share something unfinished"
          body: "Choose the person you find easiest and mention a problem you have not solved yet. You can set the terms: ‘I don’t need ideas, I only wanted someone to know.’ See how it feels to have company halfway through."
          goal: { title: "Share a problem before it is solved", category: social, perWeek: 1 }
      - id: high
        from: 4.4
        label: "Prefers to manage alone"
        meaning: "You feel safest handling things alone, with some space between you and others."
        motifs: [heron, boat]
        insight:
          title: "‘I’m fine’ comes out by itself"
          body: "You get yourself home from the hospital and carry the wardrobe upstairs alone. Managing is a real skill, and you may have had good reasons to learn it. From outside, though, it can look as if there is no room for anyone, so people who would gladly help stop offering."
        action:
          title: "Accept one small offer"
          body: "A lift, a cup of tea, a hand with the bags: the next time something is offered, say yes before the refusal gets there. No confiding is required. You are only finding out what it costs to be helped a little."
          goal: { title: "Say yes to a small offer of help", category: social, perWeek: 2 }

  - key: friend-anxiety
    name: "Worry in friendship"
    description: "How much you doubt your place in a friend’s life."
    direction: neutral
    bands:
      - id: low
        from: 1
        label: "Relaxed about friendships"
        meaning: "You trust a friendship to survive gaps, cancellations and other friends."
        motifs: [birds, tree]
        insight:
          title: "You pick up where you left off"
          body: "Months can pass without a word and you would still call them one of your best friends. A cancelled evening is simply an evening back. The one risk is that a friendship can thin out while you are feeling perfectly confident about it."
        action:
          title: "Break a long silence"
          body: "Scroll down your messages until you reach a friend you are fond of and have not heard from in ages. Send whatever last reminded you of them. They may have been reading more into the gap than you have."
          goal: { title: "Message a friend after a long gap", category: social, perWeek: 1 }
      - id: middle
        from: 2.75
        label: "Sometimes unsure of friends"
        meaning: "You mostly feel liked, with the occasional pang about where you rank."
        motifs: [bridge, reeds]
        insight:
          title: "The photo you were not in"
          body: "When you are together, you have no doubts. They come in between, when you see a picture of a lunch nobody mentioned or realise that you sent the last three messages. The pang tends to last exactly until you next see your friend’s face."
        action:
          title: "Leave with the next date"
          body: "Before you say goodbye to a friend, agree roughly when you will next meet or speak. A quiet fortnight is much easier to sit through when there is something in the diary at the end of it."
          goal: { title: "Fix the next catch-up with a friend", category: social, perWeek: 1 }
      - id: high
        from: 4.5
        label: "Fears friends will drift"
        meaning: "You often wonder whether a friend wants you around as much as you want them."
        motifs: [campfire, lantern]
        insight:
          title: "The review on the way home"
          body: "You had a lovely time, and by the bus stop you are going through it for mistakes. Did you talk too much? Was that joke unkind? Your friend, meanwhile, has probably kept only the general impression, which is that it was good to see you."
        action:
          title: "Collect the signs you skip"
          body: "After seeing a friend, recall three things they did that nobody made them do. They stayed for another drink, remembered your interview, sent you that song. Worry keeps careful records of its own, so this evens up the books."
          goal: { title: "Recall three signs a friend likes me", category: mind, perWeek: 2 }

  - key: friend-avoidance
    name: "Distance in friendship"
    description: "How far you keep your troubles and needs out of a friendship."
    direction: neutral
    bands:
      - id: low
        from: 1
        label: "Confides in friends"
        meaning: "Friends see you as you are, including on your worse days."
        motifs: [campfire, birds]
        insight:
          title: "No tidying up beforehand"
          body: "A friend can arrive to find the sink full and you in tears, and you will still open the door. Being that unguarded tends to be catching. It may be why people tell you things they have told nobody else."
        action:
          title: "Send the next chapter"
          body: "When a friend has listened to a worry of yours, go back and tell them how it turned out and which of their words helped. Then ask what they have been carrying lately, and give it the same time."
          goal: { title: "Return a friend’s listening", category: social, perWeek: 1 }
      - id: middle
        from: 2.8
        label: "Tells friends part of it"
        meaning: "You share a fair amount with friends, and stop short of really leaning on them."
        motifs: [bridge, stepping-stones]
        insight:
          title: "It comes out as a funny story"
          body: "Your friends hear about the dreadful week, but you tell it so well that everyone laughs, you included. They go home with all the facts and little sense that it hurt. Part of you is relieved, and part had hoped someone would ask."
        action:
          title: "Add the serious sentence"
          body: "Tell the story the way you always do, then add one line without a joke in it, such as ‘It did get to me, actually.’ Leave a pause afterwards, so that your friend has time to catch up."
          goal: { title: "Tell a friend how something felt", category: social, perWeek: 1 }
      - id: high
        from: 4.4
        label: "Keeps friendships light"
        meaning: "For you, friendship is for doing things together, and troubles stay at home."
        motifs: [boat, birds]
        insight:
          title: "Years of company, few confessions"
          body: "You can spend a whole day with a friend and never mention the biggest thing in your life. That may be just what you value: somewhere the problem does not follow you. It also means that if you ever did need them, they would have no way of knowing."
        action:
          title: "Borrow something"
          body: "Ask a friend for a small, practical favour that you could have managed without: a ladder, a recommendation, a second look at an email. It is a way of leaning on someone that involves no heart-to-heart at all."
          goal: { title: "Ask a friend a practical favour", category: social, perWeek: 1 }

  - key: family-anxiety
    name: "Worry in the family"
    description: "How far your place in your family feels as though it has to be earned."
    direction: neutral
    bands:
      - id: low
        from: 1
        label: "Unworried by family approval"
        meaning: "A relative’s mood or disapproval does little to shake you."
        motifs: [tree, cabin]
        insight:
          title: "You can disappoint them and sleep"
          body: "You can miss the birthday lunch or take the job they warned you against without lying awake. Perhaps you know that their love will hold. Perhaps you stopped depending on it some time ago. Either way, your decisions get to be your own."
        action:
          title: "Pass on the same freedom"
          body: "When someone you count as family makes a choice you would not have made, be openly warm about them anyway. Ask what they are looking forward to in it, and keep your reservations until they are requested."
          goal: { title: "Back a loved one’s own choice", category: love, perWeek: 1 }
      - id: middle
        from: 2.5
        label: "Tender about family approval"
        meaning: "You mostly feel accepted, though certain remarks from family can still unsettle you."
        motifs: [reeds, cabin]
        insight:
          title: "Suddenly fourteen again"
          body: "You run your own life perfectly well, and then one raised eyebrow across the family table takes years off you. It is usually the same two or three subjects: work, perhaps, or money, or how you look. Away from those, you know that you belong."
        action:
          title: "Arrive as your adult self"
          body: "Before a family call or visit, spend a minute on something in your present life that you chose and are glad of. Guess which subject might sting, too. A remark you saw coming has much less force."
          goal: { title: "Steady myself before family contact", category: mind, perWeek: 1 }
      - id: high
        from: 4.25
        label: "Works hard for family love"
        meaning: "Affection in your family can feel like something you might lose by getting things wrong."
        motifs: [cabin, lantern]
        insight:
          title: "Listening to the first hello"
          body: "You can tell from one word on the phone what kind of call it will be, and you adjust yourself to suit. It is tiring to keep qualifying for a place that should simply be yours. Wanting to be loved without conditions is an entirely reasonable wish."
        action:
          title: "Plan a soft landing"
          body: "When family is on the calendar or on your mind, line up some time with a person, a group or even a dog that is reliably pleased to see you. Notice how little you have to do there to be welcome."
          goal: { title: "Spend time where I feel accepted", category: love, perWeek: 1 }

  - key: family-avoidance
    name: "Distance in the family"
    description: "How much of your inner life you keep back from family."
    direction: neutral
    bands:
      - id: low
        from: 1
        label: "Turns towards family"
        meaning: "Family is somewhere you can take bad news and be looked after."
        motifs: [cabin, campfire]
        insight:
          title: "No background needed"
          body: "With this person you have been able to begin in the middle, because they already know who everyone is and why it matters. Comfort like that is easy to mistake for ordinary. Even when they cannot be reached, you can probably hear what they would say."
        action:
          title: "Get curious about their story"
          body: "Find out something about a relative’s life before you were in it: a first job, an old friendship, a plan that fell through. Ask them if you can, or go to photographs and the people who knew them."
          goal: { title: "Learn a piece of family history", category: love, perWeek: 1 }
      - id: middle
        from: 3
        label: "Gives family the headlines"
        meaning: "You keep family informed, and leave out much of how things feel."
        motifs: [bridge, jetty]
        insight:
          title: "The family edition"
          body: "They know that you changed jobs, though not that you cried in the car park first. You edit to spare them worry, or to spare yourself the advice. Some of those cuts are wise. Others may rest on how they reacted a very long time ago."
        action:
          title: "Put one detail back"
          body: "With a relative who has been kind, include something you would normally trim: what you are nervous about, or quietly proud of. Keep the stakes low, and let their response decide whether there is more next time."
          goal: { title: "Tell a kind relative a little more", category: love, perWeek: 1 }
      - id: high
        from: 4.6
        label: "Private around family"
        meaning: "You keep your feelings and needs well away from family."
        motifs: [heron, lighthouse]
        insight:
          title: "Weather, traffic and how was the journey"
          body: "With family you stay on safe subjects and know when you can leave. In some homes feelings were simply never the language. In others, distance is how a person stays well. You are the best judge of which is yours, and you owe nobody closeness."
        action:
          title: "Choose your own kin"
          body: "Think about who has actually behaved like family to you, related or not. Give that person a small, regular place in your week, such as a Sunday message or a shared walk, at whatever depth feels comfortable."
          goal: { title: "Check in with my chosen family", category: love, perWeek: 1 }

  - key: partner-anxiety
    name: "Worry in love"
    description: "How easily you come to doubt a romantic partner’s feelings for you."
    direction: neutral
    bands:
      - id: low
        from: 1
        label: "Settled in love"
        meaning: "Once someone has chosen you, you tend to believe them."
        motifs: [swans, tree]
        insight:
          title: "A row is about the dishes"
          body: "You can be cross with a partner, or have them cross with you, without the whole relationship coming into question. An evening apart is an evening to enjoy. Because you spend so little attention on whether you are loved, there is more left for everything else."
        action:
          title: "Notice what you are relying on"
          body: "Feeling secure makes it easy to stop seeing the things that keep you so. Spot one dependable act by a partner, or by anyone dear to you, and thank them for that exact thing on the same day."
          goal: { title: "Thank someone for being dependable", category: love, perWeek: 2 }
      - id: middle
        from: 3
        label: "Likes reassurance in love"
        meaning: "You feel loved most of the time, and need a sign of it after friction or time apart."
        motifs: [reeds, swans]
        insight:
          title: "Fine, once you know it is fine"
          body: "A tense goodbye in the morning can hum in the background of your whole day. Then one ordinary message about dinner arrives and the hum stops. Reassurance does work on you, and it takes very little. The hard part is the stretch before it comes."
        action:
          title: "Swap the hint for a question"
          body: "Going quiet to see whether someone notices tends to lengthen the wait. With a person who treats you well, practise the direct version: ‘That felt a bit flat earlier. Are we all right?’ Then take their answer as the answer."
          goal: { title: "Ask plainly instead of hinting", category: love, perWeek: 1 }
          confronts: true
      - id: high
        from: 4.75
        label: "Fears love will fade"
        meaning: "Romance brings out a strong fear of being left or loved less."
        motifs: [lantern, jetty]
        insight:
          title: "Reassurance wears off quickly"
          body: "They say they love you and the relief is real, until the next short reply. Loving someone can feel like keeping watch. Ask yourself whether it has been this way with everyone or mainly with one person, because a partner who blows hot and cold can make anybody anxious."
        action:
          title: "Keep an evening that is yours"
          body: "Give one evening a week to something absorbing that has nothing to do with romance: a class, a team, an old friend. Put the phone in your bag. The fear has less grip when your life stands on several legs."
          goal: { title: "Keep an evening for my own life", category: growth, perWeek: 1 }

  - key: partner-avoidance
    name: "Distance in love"
    description: "How much room and privacy you need from a romantic partner."
    direction: neutral
    bands:
      - id: low
        from: 1
        label: "Lets a partner all the way in"
        meaning: "You are comfortable being fully known by a partner and building a shared life."
        motifs: [swans, wildflowers]
        insight:
          title: "‘We’ comes easily"
          body: "The spare key, the shared calendar, the embarrassing fear admitted at midnight: to you these are the whole point of being with someone. A partner rarely has to guess what you feel. You may just get there sooner than someone who cares equally and moves more slowly."
        action:
          title: "Keep a second confidant"
          body: "When a partner is this easy to talk to, other people can quietly drop out of the picture. Whether you are in a couple now or not, take one real piece of news to a friend each week."
          goal: { title: "Take some real news to a friend", category: social, perWeek: 1 }
      - id: middle
        from: 2.6
        label: "Close, with a room of your own"
        meaning: "You enjoy intimacy as long as some time and some thoughts remain yours."
        motifs: [jetty, swans]
        insight:
          title: "After a close weekend, a quiet Monday"
          body: "You can love two whole days together and then badly want an hour in which nobody asks what you are thinking. For you that is one rhythm, like breathing in and out. To someone who cannot see the pattern, it may look like a change of heart."
        action:
          title: "Say when you will be back"
          body: "Whenever you take space from someone close, attach a return time: ‘I’m off for a walk by myself, and I’d love to eat together at seven.’ You get your hour, and they are spared wondering what it means."
          goal: { title: "Take space and name a return time", category: love, perWeek: 2 }
      - id: high
        from: 4.2
        label: "Needs wide space in love"
        meaning: "As a romance deepens, you feel a pull to protect your independence."
        motifs: [boat, heron]
        insight:
          title: "When it gets serious, you get busy"
          body: "Someone mentions next summer, and work suddenly needs you, or their way of chewing becomes hard to bear. You may feel fondest of a partner when they are away. That pattern can sit alongside real love, and it often says more about the pace than the person."
        action:
          title: "Stay one minute longer"
          body: "When a tender moment with someone you trust makes you want to joke or get up, try remaining in it for a few more breaths. You need not say anything. Notice whether the urge to leave rises, or passes."
          goal: { title: "Stay with a tender moment", category: love, perWeek: 2 }

  - key: mentor-anxiety
    name: "Worry with mentors"
    description: "How much you fear losing the good opinion of a teacher, manager or other guide."
    direction: neutral
    bands:
      - id: low
        from: 1
        label: "Takes correction calmly"
        meaning: "You can be corrected by someone you respect without fearing for the relationship."
        motifs: [lighthouse, path]
        insight:
          title: "Red ink is about the work"
          body: "A page comes back covered in comments and you start on the first one. It seldom crosses your mind that the person has gone off you. That makes you easy to teach, since people can tell you the useful thing without ten minutes of cushioning."
        action:
          title: "Invite the harder comment"
          body: "Use your steadiness to get feedback that others never hear. Ask someone whose judgement you rate, ‘What would you change first if this were yours?’ Try their suggestion once before you decide whether you agree."
          goal: { title: "Ask for one frank piece of feedback", category: career, perWeek: 1 }
      - id: middle
        from: 3
        label: "Minds a mentor’s opinion"
        meaning: "You work happily on your own for a while, then need to hear that you are still well thought of."
        motifs: [path, reeds]
        insight:
          title: "No news starts to feel like bad news"
          body: "A word of praise can keep you going for weeks. When none has come for a while, you start reading their emails for tone. Many teachers and managers speak up only when something is wrong, so the quiet may be the sound of being trusted."
        action:
          title: "Mark your own work first"
          body: "Before you show something to anyone, decide for yourself what is good in it and what is weakest. Their view then arrives as a second opinion, and you have something to stand on if it is slow to come."
          goal: { title: "Judge my own work before others do", category: career, perWeek: 2 }
      - id: high
        from: 4.75
        label: "Dreads letting mentors down"
        meaning: "The regard of someone you look up to feels precious and easily lost."
        motifs: [lantern, stepping-stones]
        insight:
          title: "‘Could we have a word?’"
          body: "Five words from the right person and you have already listed everything you might have done wrong. It turns out to be about the rota. You probably prepare more than anyone, and then credit the preparation for their good opinion, so it never quite feels like yours to keep."
        action:
          title: "Compare the dread with the day"
          body: "Ahead of a conversation with someone senior, put what you fear they will say into one line on your phone. Afterwards add what they really said. Read down the list whenever the next summons makes your stomach drop."
          goal: { title: "Check a fear against what was said", category: mind, perWeek: 1 }

  - key: mentor-avoidance
    name: "Distance with mentors"
    description: "How reluctant you are to show doubt to, or take help from, someone who could guide you."
    direction: neutral
    bands:
      - id: low
        from: 1
        label: "Glad to be guided"
        meaning: "You readily take your questions and half-finished work to someone more experienced."
        motifs: [path, lantern]
        insight:
          title: "You put your hand up"
          body: "‘Sorry, I don’t follow’ costs you very little, and it has saved you many wasted afternoons. Experienced people tend to enjoy being asked, so you collect allies as you go. Now and then you may ask something that ten more minutes would have shown you."
        action:
          title: "Bring your best guess along"
          body: "Next time you go for advice, open with what you would do if they were away. You still get the benefit of their experience, and you both find out how much of it you have already absorbed."
          goal: { title: "Bring my best guess when I seek advice", category: growth, perWeek: 2 }
      - id: middle
        from: 3
        label: "Asks once truly stuck"
        meaning: "You accept guidance, usually after you have tried everything else."
        motifs: [stepping-stones, windmill]
        insight:
          title: "Earning the right to ask"
          body: "You like to turn up able to list the six things you have already tried. It shows respect for their time, and you learn plenty on the way. It also means you have known the feeling of a two-day problem being solved in a two-minute chat."
        action:
          title: "Put a limit on being stuck"
          body: "As you start something difficult, settle how long you will wrestle with it alone. Half an hour is often enough. When the time is up, send the question, even if you feel you are nearly there."
          goal: { title: "Ask after half an hour of being stuck", category: career, perWeek: 1 }
      - id: high
        from: 4.6
        label: "Prefers to be self-taught"
        meaning: "You show mentors finished results and keep your uncertainty to yourself."
        motifs: [heron, cairn]
        insight:
          title: "They only see the finished thing"
          body: "The false starts and the evenings of teaching yourself stay out of sight, so you look like someone who needs nothing. Being left alone may suit you very well. People do tend to give their time, and often their opportunities, to those whose hopes and difficulties they know something about."
        action:
          title: "Ask about their experience"
          body: "There is a way to get guidance that reveals very little. Ask someone further along how they handled a thing when they were new to it. They do the talking, and you take home whatever is useful."
          goal: { title: "Ask someone how they learned a skill", category: growth, perWeek: 1 }

items:
  - { scale: friend-avoidance, prompt: "With a friend…", text: "I steer the conversation elsewhere when it turns to how I really am." }
  - { scale: friend-anxiety, prompt: "With a friend…", text: "When they cancel a plan, I suspect they are tiring of me." }
  - { scale: friend-avoidance, prompt: "With a friend…", text: "I could ring them in tears.", reverse: true }
  - { scale: friend-anxiety, prompt: "With a friend…", text: "After we meet, I go over what I said in case it put them off." }
  - { scale: friend-avoidance, prompt: "With a friend…", text: "I would sooner struggle than ask them for a favour." }
  - { scale: friend-anxiety, prompt: "With a friend…", text: "We can go weeks without speaking and I still feel sure of them.", reverse: true }
  - { scale: friend-avoidance, prompt: "With a friend…", text: "I am happy for them to see me on a bad day.", reverse: true }
  - { scale: friend-anxiety, prompt: "With a friend…", text: "Hearing about their other friends makes me feel replaceable." }
  - { scale: friend-avoidance, prompt: "With a friend…", text: "They hear about my troubles only once I have sorted them out." }
  - { scale: family-avoidance, prompt: "With a relative or someone who raised me, now or in the past…", text: "I keep our conversations to safe, practical subjects." }
  - { scale: family-anxiety, prompt: "With a relative or someone who raised me, now or in the past…", text: "Their affection feels like something I have to keep earning." }
  - { scale: family-avoidance, prompt: "With a relative or someone who raised me, now or in the past…", text: "After bad news, theirs is a voice I want to hear.", reverse: true }
  - { scale: family-anxiety, prompt: "With a relative or someone who raised me, now or in the past…", text: "A cool tone from them unsettles me for the rest of the day." }
  - { scale: family-avoidance, prompt: "With a relative or someone who raised me, now or in the past…", text: "I tell them I am fine, whatever is going on." }
  - { scale: family-anxiety, prompt: "With a relative or someone who raised me, now or in the past…", text: "I can make a choice they dislike without fearing for our bond.", reverse: true }
  - { scale: family-avoidance, prompt: "With a relative or someone who raised me, now or in the past…", text: "If I were ill, I would be glad to let them look after me.", reverse: true }
  - { scale: family-anxiety, prompt: "With a relative or someone who raised me, now or in the past…", text: "I look for signs that I still matter to them." }
  - { scale: family-avoidance, prompt: "With a relative or someone who raised me, now or in the past…", text: "An emotional moment between us makes me want to leave the room." }
  - { scale: partner-avoidance, prompt: "With a partner, whether present, past or imagined…", text: "The more serious things become, the more I feel hemmed in." }
  - { scale: partner-anxiety, prompt: "With a partner, whether present, past or imagined…", text: "A slow reply sets me wondering whether their feelings have changed." }
  - { scale: partner-avoidance, prompt: "With a partner, whether present, past or imagined…", text: "I like our plans and routines to become woven together.", reverse: true }
  - { scale: partner-anxiety, prompt: "With a partner, whether present, past or imagined…", text: "Even a small quarrel feels as if it could be the end." }
  - { scale: partner-avoidance, prompt: "With a partner, whether present, past or imagined…", text: "When the mood turns tender, I make a joke or find something to do." }
  - { scale: partner-anxiety, prompt: "With a partner, whether present, past or imagined…", text: "When they are quiet, I assume it is about their day rather than about us.", reverse: true }
  - { scale: partner-avoidance, prompt: "With a partner, whether present, past or imagined…", text: "It is a relief to let them see the parts of me that embarrass me.", reverse: true }
  - { scale: partner-anxiety, prompt: "With a partner, whether present, past or imagined…", text: "Soon after they reassure me, my doubts come back." }
  - { scale: partner-avoidance, prompt: "With a partner, whether present, past or imagined…", text: "When I am upset, I want to be left alone until it has passed." }
  - { scale: mentor-avoidance, prompt: "With someone who guides me, such as a teacher or manager…", text: "I act as if I understand, then work it out alone later." }
  - { scale: mentor-anxiety, prompt: "With someone who guides me, such as a teacher or manager…", text: "I fear that one mistake will make them give up on me." }
  - { scale: mentor-avoidance, prompt: "With someone who guides me, such as a teacher or manager…", text: "I can tell them when I am out of my depth.", reverse: true }
  - { scale: mentor-anxiety, prompt: "With someone who guides me, such as a teacher or manager…", text: "When they praise someone else, I worry that I have slipped in their eyes." }
  - { scale: mentor-avoidance, prompt: "With someone who guides me, such as a teacher or manager…", text: "I become guarded if they take an interest in how I am coping." }
  - { scale: mentor-anxiety, prompt: "With someone who guides me, such as a teacher or manager…", text: "They can correct me and I still feel they are on my side.", reverse: true }
  - { scale: mentor-avoidance, prompt: "With someone who guides me, such as a teacher or manager…", text: "I am happy to show them something that is still half finished.", reverse: true }
  - { scale: mentor-anxiety, prompt: "With someone who guides me, such as a teacher or manager…", text: "If I hear nothing from them, I assume they are disappointed in me." }
  - { scale: mentor-avoidance, prompt: "With someone who guides me, such as a teacher or manager…", text: "I turn down their help even when I could use it." }
