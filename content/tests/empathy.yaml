id: empathy
version: 1
revision: 1
title: "Empathy"
area: social
access: premium
icon: ear
minutes: 3
scoring: mean
lead: standout
purpose: "Five ways that other people’s lives reach you, from seeing their side to catching their joy."
audience: "Any adult."
instructions: "Answer for how you usually react, even if you think you should react differently. Empathy has several separate parts, and hardly anyone is high in all of them."
prompt: "How much is this like you?"
answers:
  scale: likert5
  labels: ["Not at all like me", "Not much like me", "Somewhat like me", "Mostly like me", "Very much like me"]

evidence:
  level: research-based
  model: "Multidimensional empathy · Davis, 1983"
  measures: "How far you take other people’s viewpoints, feel concern for them, catch their distress, enter into stories and share their happiness."
  origin: "We wrote these questions ourselves. Four scales follow Davis’s model of empathy. The fifth, sharing joy, follows Barchard’s idea of responsive joy."
  licence: "The questions are Tarn’s own. No published questionnaire is reproduced."
  reliability: "Not measured for these questions."
  sample: "None. Your scores are not compared with other people’s."
  limits:
    - "How empathic you feel says little about how accurately you read other people."
    - "The five parts work differently, so there is no total score."
    - "People feel and show care in different ways. A low score is not a measure of kindness or a sign of any condition."
  sources:
    - citation: "Davis (1983). Measuring individual differences in empathy: evidence for a multidimensional approach. Journal of Personality and Social Psychology, 44, 113–126."
      url: "https://doi.org/10.1037/0022-3514.44.1.113"
    - citation: "Barchard (2001). Emotional and social intelligence: examining its place in the nomological network. Doctoral thesis, University of British Columbia."
      url: "https://scholar.google.com/scholar?q=Emotional+and+social+intelligence%3A+examining+its+place+in+the+nomological+network"

scales:
  - key: perspective-taking
    name: "Seeing their side"
    description: "How readily you work out how a situation looks to someone else."
    direction: higher-better
    bands:
      - id: low
        from: 1
        label: "Starts from your own view"
        meaning: "You don’t often stop to work out how things look to the other person."
        motifs: [lighthouse, path]
        insight:
          title: "‘Why would anyone do that?’"
          body: "You know your own mind, and other people’s choices can seem plain baffling beside it. Usually they are working from something that you can’t see: a different worry, a missing fact, a bad morning. Almost everyone is making sense from where they happen to be standing."
        action:
          title: "Ask for the walk-through"
          body: "There is no need to guess what goes on in people’s heads. When someone puzzles you, say, ‘Talk me through how you got there’, and listen for one thing that you didn’t know. You can understand the route and still disagree with the destination."
          goal: { title: "Ask how someone reached their view", category: social, perWeek: 2 }
      - id: middle
        from: 2.75
        label: "Sees their side once calm"
        meaning: "You can take another viewpoint, most easily when your own feelings are quiet."
        motifs: [jetty, bridge]
        insight:
          title: "Easier when it isn’t your quarrel"
          body: "When two friends fall out, you can explain each to the other beautifully. When you are one of the two, the other side tends to come into focus later, perhaps halfway through the washing-up. Taking a viewpoint needs spare attention, and being cross uses most of it."
        action:
          title: "Deliver the late understanding"
          body: "If you see what someone meant hours after the conversation, go back and tell them: ‘I’ve been thinking, and I get why that bothered you.’ It loses very little by arriving late, and it shows that you kept them in mind."
          goal: { title: "Tell someone I see their point", category: social, perWeek: 1 }
      - id: high
        from: 4
        label: "Readily sees other sides"
        meaning: "You habitually consider how things look from where others stand."
        motifs: [bridge, heron]
        insight:
          title: "Counsel for everyone"
          body: "The driver who cut in might be rushing to a hospital, and your curt colleague has a teething baby. Thinking like this makes you fair and slow to condemn. Your reconstructions can be so convincing that you forget they are guesses, or that you had a side as well."
        action:
          title: "Check your reading"
          body: "Offer one of your interpretations as a question: ‘I wondered if you felt left out, or have I got that wrong?’ Welcome the correction if it comes. Then add how the same event was for you, so that both views are on the table."
          goal: { title: "Check a guess about how someone feels", category: social, perWeek: 2 }
  - key: concern
    name: "Feeling for people"
    description: "How strongly another person’s trouble stirs warmth and a wish to help."
    direction: neutral
    bands:
      - id: low
        from: 1
        label: "Not easily moved"
        meaning: "Other people’s troubles seldom stir strong feeling in you."
        motifs: [cairn, windmill]
        insight:
          title: "Waiting for a pang that doesn’t come"
          body: "Someone shares bad news and you may find yourself thinking about what they should do, while wondering what your face should be doing. A surge of feeling is only one route to being good to people. Plenty of dependable help comes from those who simply decided to give it."
        action:
          title: "Acknowledge, then be useful"
          body: "When you hear of a difficulty, begin with one true sentence, such as ‘That’s a lot to deal with.’ Then offer something concrete that you are good at. Nothing has to be performed, and the first part makes the second much easier to accept."
          goal: { title: "Acknowledge a trouble before advising", category: social, perWeek: 2 }
      - id: middle
        from: 2.75
        label: "Moved by what is close"
        meaning: "You feel for people in some circumstances and stay more detached in others."
        motifs: [lantern, tree]
        insight:
          title: "It takes a face"
          body: "A headline about thousands may slide past you, while one neighbour struggling with her shopping stays with you all day. Your concern switches on when trouble is near and visible. It can therefore fade when a friend’s hard time goes on quietly, long after the first news."
        action:
          title: "Be there in week six"
          body: "Think of someone whose loss, illness or break-up was a month or two ago. The cards have stopped by now, and the difficulty probably hasn’t. Get in touch and mention it by name, so they know that they are still allowed to talk about it."
          goal: { title: "Check in after the fuss has died down", category: social, perWeek: 1 }
      - id: high
        from: 4
        label: "Deeply tender-hearted"
        meaning: "You are quickly and strongly moved by other people’s hardship."
        motifs: [swans, campfire]
        insight:
          title: "Still thinking about the man at the bus stop"
          body: "You collect people to care about wherever you go, some of whom you saw for half a minute. That tenderness is behind a lot of quiet good. Since there will always be more need than you can meet, it may also leave you with a guilt that you have done nothing to earn."
        action:
          title: "Choose your patch"
          body: "Settle on one person or cause to look after properly this week, and do something definite for them. When other troubles tug at you, wish those people well and remember that you are one of many who care. Your share is allowed to have edges."
          goal: { title: "Do one definite kind thing", category: social, perWeek: 1 }
  - key: personal-distress
    name: "Catching distress"
    description: "How far other people’s pain or panic becomes your own."
    direction: neutral
    bands:
      - id: low
        from: 1
        label: "Calm beside distress"
        meaning: "You stay settled when the people around you are upset."
        motifs: [tree, lighthouse]
        insight:
          title: "The one who finds the plasters"
          body: "Tears and raised voices don’t set off your own alarm, so you can think while others can’t. A frightened person can borrow that steadiness. If it comes with no outward sign of having registered their state, though, it may be mistaken for being unbothered about them."
        action:
          title: "Let your calm come closer"
          body: "With someone who is upset, sit down at their level, turn towards them and say what you see: ‘This has really shaken you.’ Avoid telling them to calm down. Your slow voice will make that suggestion much better by itself."
          goal: { title: "Show someone I see how they feel", category: social, perWeek: 1 }
      - id: middle
        from: 2.25
        label: "Stirred by others’ distress"
        meaning: "Other people’s distress unsettles you, though you can usually stay with it."
        motifs: [reeds, boat]
        insight:
          title: "Hurrying them towards fine"
          body: "You can sit with a crying friend, but part of you badly wants it to stop, for both your sakes. That is often the moment when ‘At least…’ or a rush of advice comes out. The urge to fix things fast may be your own discomfort asking for relief."
        action:
          title: "One breath before you help"
          body: "As you feel yourself tensing up at someone’s pain, lean back a little and let out one long breath. Then say ‘Take your time.’ It is addressed to them, and it works on you too. Leave the solutions until they ask."
          goal: { title: "Breathe out before I respond", category: mind, perWeek: 3 }
      - id: high
        from: 3.5
        label: "Soaks up others’ distress"
        meaning: "Other people’s pain or panic quickly floods you too."
        motifs: [cabin, waterfall]
        insight:
          title: "Their bad day, your stomach ache"
          body: "A friend unloads and goes home lighter, and you lie awake with it. Sometimes you may dodge a call or a hospital visit because you know what it will do to you, and then feel heartless. The avoiding comes from feeling so much, with too little between you and it."
        action:
          title: "Sort out whose it is"
          body: "When you start to flood, feel the chair under you and say inwardly, ‘This is happening to them, and I am here beside it.’ Turn your attention to one small thing they need. Afterwards, take ten minutes alone and outdoors before you do anything else."
          goal: { title: "Reset after a heavy conversation", category: mind, perWeek: 2 }
  - key: fantasy
    name: "Living in stories"
    description: "How fully you enter the feelings of people in books, films and other stories."
    direction: neutral
    bands:
      - id: low
        from: 1
        label: "Stays outside the story"
        meaning: "You can follow a story without being swept into its characters’ feelings."
        motifs: [heron, cairn]
        insight:
          title: "The dry eyes in row F"
          body: "While others are sniffing through the final scene, you may be admiring the lighting or spotting the hole in the plot. Invented people just don’t have much claim on you. This tells us very little about how you treat real ones, who may interest you far more."
        action:
          title: "Try a true life"
          body: "Listen to a long interview, or read a chapter of a memoir, by somebody whose days are nothing like yours. Look out for one detail that you would never have guessed. It offers the same trip into another head, with no pretending required."
          goal: { title: "Hear one real person’s story", category: growth, perWeek: 1 }
      - id: middle
        from: 2.5
        label: "Caught by the right story"
        meaning: "Now and then a character gets through to you deeply."
        motifs: [boat, lantern]
        insight:
          title: "Ambushed by a cartoon"
          body: "You can sit unmoved through a famous tragedy and then be undone by a cartoon about an old man and his house. The stories that get past your guard tend to have something in common. Often it is a thing that you miss, fear or hope for yourself."
        action:
          title: "Swap the scenes that got you"
          body: "Tell a friend about a moment in a story that hit you unexpectedly hard, and ask for one of theirs. Wonder together about why. It is a comfortable way to talk about things that neither of you would have raised directly."
          goal: { title: "Talk about a story that moved me", category: social, perWeek: 1 }
      - id: high
        from: 3.75
        label: "Lives inside stories"
        meaning: "Characters feel real to you, and their feelings stay with you."
        motifs: [balloon, birds]
        insight:
          title: "Bereft at the last page"
          body: "Finishing a good series can feel like friends moving abroad. You have been, in some sense, hundreds of other people, and it has widened your idea of what a life can be. It also means that what you watch at ten o’clock may decide how you feel at midnight."
        action:
          title: "Choose stories like company"
          body: "Before you start something, ask whether you want to live in that world tonight. Keep a gentle favourite on hand for fragile days, and save the harrowing masterpiece for when you have time to come back from it slowly."
          goal: { title: "Choose a gentle story for the evening", category: mind, perWeek: 3 }
  - key: shared-joy
    name: "Sharing joy"
    description: "How readily other people’s happiness becomes your own."
    direction: neutral
    bands:
      - id: low
        from: 1
        label: "Others’ joy stays theirs"
        meaning: "Other people’s good moods and good news seldom change how you feel."
        motifs: [jetty, heron]
        insight:
          title: "Pleased in principle"
          body: "The room erupts over someone’s engagement and you think, quite sincerely, ‘Good for them’, with no change in your pulse. Some people are simply built that way, and anyone can be when they are low or tired. The bearer of the news mostly wants your interest, which needs no squealing."
        action:
          title: "Celebrate with a question"
          body: "When you are told something happy, ask for more of it: ‘Where were you when you heard?’ or ‘What’s the best part?’ They get to live the moment again, and you have joined in without having to fake a thing."
          goal: { title: "Ask a question about good news", category: social, perWeek: 2 }
      - id: middle
        from: 2.75
        label: "Glad for others, mostly"
        meaning: "You often share people’s happiness, though some of it is harder to join."
        motifs: [reeds, wildflowers]
        insight:
          title: "Unless it is the thing you wanted"
          body: "A friend’s marathon is pure delight if you have never wished to run one. Their new house or new baby may be more complicated. Gladness and envy can arrive in the same second, and the second feeling doesn’t make the first one false."
        action:
          title: "Give each feeling its turn"
          body: "If good news brings a twinge, admit it privately and note what it says that you want. Then congratulate the person on something specific, like the years they put in. Remembering what it cost them often makes the gladness easier to reach."
          goal: { title: "Congratulate someone properly", category: social, perWeek: 1 }
      - id: high
        from: 4
        label: "Lit up by others’ joy"
        meaning: "You catch other people’s happiness quickly and fully."
        motifs: [wildflowers, campfire]
        insight:
          title: "First on the list for good news"
          body: "You could happily spend an afternoon at an arrivals gate. Because other people’s luck counts as yours, you have many more chances of a good day than your own life alone could supply. Friends ring you early with their news, since telling you makes it feel bigger."
        action:
          title: "Mark a win nobody else will"
          body: "Look for a victory that comes with no card: a first week back at work, a dreaded call made, a month without cigarettes. Make a small occasion of it, pitched to suit the person. Those are often the ones that took the most."
          goal: { title: "Celebrate someone’s small win", category: social, perWeek: 1 }

items:
  - { scale: shared-joy, text: "A friend’s good news can make my whole day." }
  - { scale: perspective-taking, text: "When someone is rude, I wonder what sort of day they have had." }
  - { scale: fantasy, text: "I miss the characters after a book or series has ended." }
  - { scale: concern, text: "If the person serving me looks exhausted, I want to make their day easier." }
  - { scale: personal-distress, text: "When someone cries in front of me, I get so tense that I want to escape." }
  - { scale: perspective-taking, text: "I can explain a view I dislike in a way its supporters would accept." }
  - { scale: shared-joy, text: "I catch myself beaming when I see strangers being reunited." }
  - { scale: concern, text: "When an acquaintance tells me their troubles, my sympathy is more polite than felt.", reverse: true }
  - { scale: fantasy, text: "I find it hard to care what happens to made-up people.", reverse: true }
  - { scale: personal-distress, text: "If a person near me is panicking, my own heart starts to race." }
  - { scale: concern, text: "Days after hearing of someone’s trouble, I am still hoping they are all right." }
  - { scale: perspective-taking, text: "When a choice seems silly to me, I spend little time on the person’s reasons.", reverse: true }
  - { scale: personal-distress, text: "I stay settled inside while someone tells me about something awful.", reverse: true }
  - { scale: shared-joy, text: "When a room bursts into cheers for someone, I feel like a bystander.", reverse: true }
  - { scale: fantasy, text: "I squirm when a character in a story is about to be embarrassed." }
  - { scale: perspective-taking, text: "Before giving someone news, I think about what it will mean from their position." }
  - { scale: personal-distress, text: "After visiting someone who is suffering, I feel shaky for hours." }
  - { scale: fantasy, text: "The mood of a story stays with me for hours afterwards." }
  - { scale: concern, text: "My heart goes out to a stranger who is having a bad time." }
  - { scale: shared-joy, text: "Watching someone open a present they love is as good as getting one." }
